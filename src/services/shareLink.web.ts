import { setStringAsync } from 'expo-clipboard';

export async function shareLink(url: string): Promise<'copied'> {
  if (!(await setStringAsync(url))) throw new Error('The browser refused to write the clipboard.');
  return 'copied';
}
