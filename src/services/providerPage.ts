import { openAuthSessionAsync } from 'expo-web-browser';

import type { AppPlatform, FederatedLogin } from '@/src/data/api';

export const APP_PLATFORM: AppPlatform = 'native';

/** Opens the provider in the system's sign-in sheet. Resolves to the return URL, or null if closed. */
export async function openProviderPage(login: FederatedLogin): Promise<string | null> {
  const result = await openAuthSessionAsync(login.authorizationUrl, login.returnUrl);
  return result.type === 'success' ? result.url : null;
}
