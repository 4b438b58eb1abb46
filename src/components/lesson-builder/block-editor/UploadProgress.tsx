import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton, ListRow, ProgressBar, RowGroup } from '@/src/components/ui';
import type { Upload } from '@/src/data/authoring/uploadsSlice';
import { spacing } from '@/src/theme';

import { shortenFileName } from '../shortenFileName';

type Props = { upload: Upload; onCancel: () => void };

export function UploadProgress({ upload: { fileName, fraction }, onCancel }: Props): ReactElement {
  return (
    <RowGroup>
      <ListRow
        title={shortenFileName(fileName)}
        detail={`${Math.floor(fraction * 100)}% uploaded. You can keep working.`}
        trailingAction={<IconButton icon="close" label="Cancel upload" onPress={onCancel} />}
      >
        <ProgressBar label="Upload" fraction={fraction} style={styles.progress} />
      </ListRow>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  progress: { marginTop: spacing.sm },
});
