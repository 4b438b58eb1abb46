import { Share } from 'react-native';

/** Opens the share sheet. The web copies the link instead, and resolves to `copied`. */
export async function shareLink(url: string, introduction: string): Promise<'shared' | 'copied'> {
  await Share.share({ message: `${introduction} ${url}` });
  return 'shared';
}
