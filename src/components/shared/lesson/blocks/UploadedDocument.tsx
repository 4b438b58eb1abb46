import { openBrowserAsync } from 'expo-web-browser';
import type { ReactElement } from 'react';

import { ListRow, RowGroup, showToast } from '@/src/components/ui';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useMediaUri } from '@/src/hooks/useMediaUri';

type Props = { url: string };

export function UploadedDocument({ url }: Props): ReactElement {
  const isOnline = useIsOnline();
  // Browsers block a window that opens after a request, so the URI is ready before the press.
  const uri = useMediaUri(url);

  function openDocument(): void {
    if (uri) openBrowserAsync(uri).catch(() => showToast('The document didn’t open.', 'error'));
  }

  return (
    <RowGroup>
      <ListRow
        icon="file-document-outline"
        title="Open the document"
        detail={isOnline ? 'PDF' : 'Go online to open this PDF'}
        trailingIcon="open-in-new"
        disabled={!isOnline || !uri}
        onPress={openDocument}
      />
    </RowGroup>
  );
}
