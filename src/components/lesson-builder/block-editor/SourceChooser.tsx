import type { MediaType } from 'expo-image-picker';
import type { ReactElement, ReactNode } from 'react';

import { UploadView } from '@/src/components/shared/lesson/blocks/UploadView';
import { Banner, ListRow, RowGroup, showToast } from '@/src/components/ui';
import type { BlockKind } from '@/src/data/api';
import { cancelUpload, type PickedFile, uploadFile } from '@/src/data/authoring/uploadFile';
import { selectUpload } from '@/src/data/authoring/uploadsSlice';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useAppDispatch, useAppSelector } from '@/src/hooks/useStore';
import { joinDetails } from '@/src/services/formatText';
import { pickDocument, pickFromPhotoLibrary } from '@/src/services/uploads/pickFile';

import { shortenFileName } from '../shortenFileName';
import type { BlockFieldProps } from './blockFields';
import { UploadProgress } from './UploadProgress';

type Props = BlockFieldProps & {
  /** Rows for the library's sources, shown before the upload rows. */
  children?: ReactNode;
};

type UploadOptions = { title: string; formats?: string; mime: string; photoType?: MediaType };

const AUDIO: UploadOptions = { title: 'Upload audio', formats: 'WAV, MP3 or M4A', mime: 'audio/*' };
const UPLOAD_OPTIONS: Partial<Record<BlockKind, UploadOptions>> = {
  image: {
    title: 'Upload an image',
    formats: 'JPEG, PNG or SVG',
    mime: 'image/*',
    photoType: 'images',
  },
  video: { title: 'Upload a video', formats: 'MP4', mime: 'video/mp4', photoType: 'videos' },
  file: { title: 'Upload a PDF', mime: 'application/pdf' },
};

/** For a block with no library source: its upload, the upload's progress, or the ways to add one. */
export function SourceChooser({ lessonId, block, onChange, children }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const target = { lessonId, blockId: block.id };
  const upload = useAppSelector((state) => selectUpload(state, target));
  const { title, formats, mime, photoType } = UPLOAD_OPTIONS[block.kind] ?? AUDIO;

  function uploadSelection(selection: Promise<PickedFile | null>): void {
    selection.then(
      (file) => file && dispatch(uploadFile(target, file)),
      () => showToast('That file couldn’t be opened. Choose another.', 'error'),
    );
  }

  if (block.media) {
    return (
      <>
        <UploadView key={block.media.id} media={block.media} title={block.heading} />
        <RowGroup>
          <ListRow
            title="Remove this file"
            destructive
            onPress={() => onChange({ media: undefined })}
          />
        </RowGroup>
      </>
    );
  }
  if (upload && !upload.errorMessage) {
    return <UploadProgress upload={upload} onCancel={() => dispatch(cancelUpload(target))} />;
  }
  return (
    <>
      {upload?.errorMessage && (
        <Banner
          family="error"
          title={`${shortenFileName(upload.fileName)} wasn’t uploaded`}
          message={upload.errorMessage}
          onDismiss={() => dispatch(cancelUpload(target))}
        />
      )}
      <RowGroup>
        {children}
        {photoType && (
          <ListRow
            icon="image-multiple-outline"
            title="Choose from your photos"
            disabled={!isOnline}
            onPress={() => uploadSelection(pickFromPhotoLibrary(photoType))}
          />
        )}
        <ListRow
          icon="tray-arrow-up"
          title={title}
          detail={isOnline ? joinDetails([formats, 'Up to 100\u00a0MB']) : 'Go online to upload'}
          disabled={!isOnline}
          onPress={() => uploadSelection(pickDocument(mime))}
        />
      </RowGroup>
    </>
  );
}
