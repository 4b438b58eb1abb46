import type { ReactElement } from 'react';

import { formatClockTime } from '@/src/components/shared/audio';
import { QueryContent } from '@/src/components/shared/QueryContent';
import { SearchableRows } from '@/src/components/shared/SearchableRows';
import { describeVideo } from '@/src/components/shared/video/describeVideo';
import { ListRow, Sheet } from '@/src/components/ui';
import { useListVideosQuery } from '@/src/data/api';
import { joinDetails } from '@/src/services/formatText';

type Props = { visible: boolean; onSelect: (videoId: string) => void; onClose: () => void };

export function VideoPickerSheet({ visible, onSelect, onClose }: Props): ReactElement {
  const query = useListVideosQuery();
  return (
    <Sheet visible={visible} title="Choose a video" scroll={false} onClose={onClose}>
      <QueryContent query={query}>
        {(videos) => (
          <SearchableRows
            placeholder="Search videos"
            items={videos}
            renderRow={(video) => (
              <ListRow
                icon="play-box-outline"
                family={video.category}
                title={video.title}
                hidesChevron
                detail={joinDetails([describeVideo(video), formatClockTime(video.durationSec)])}
                onPress={() => onSelect(video.id)}
              />
            )}
          />
        )}
      </QueryContent>
    </Sheet>
  );
}
