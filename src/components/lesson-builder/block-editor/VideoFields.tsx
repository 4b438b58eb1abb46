import { type ReactElement, useState } from 'react';

import { VideoPlayer } from '@/src/components/shared/video/VideoPlayer';
import { ListRow, RowGroup } from '@/src/components/ui';

import type { BlockFieldProps } from './blockFields';
import { SourceChooser } from './SourceChooser';
import { VideoPickerSheet } from './VideoPickerSheet';

export function VideoFields(props: BlockFieldProps): ReactElement {
  const { block, onChange } = props;
  const [isChoosing, setIsChoosing] = useState(false);

  if (block.refId) {
    return (
      <>
        <VideoPlayer videoId={block.refId} />
        <RowGroup>
          <ListRow
            title="Remove this video"
            destructive
            onPress={() => onChange({ refId: undefined })}
          />
        </RowGroup>
      </>
    );
  }
  return (
    <>
      <SourceChooser {...props}>
        <ListRow
          icon="play-box-multiple-outline"
          title="Choose from the video library"
          detail="Echoes and clinical cases"
          onPress={() => setIsChoosing(true)}
        />
      </SourceChooser>
      <VideoPickerSheet
        visible={isChoosing}
        onSelect={(refId) => {
          setIsChoosing(false);
          onChange({ refId });
        }}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
