import type { AppPlatform, FederatedLogin } from '@/src/data/api';

export const APP_PLATFORM: AppPlatform = 'web';

/** Leaves for the provider, since browsers block a late popup. The app restarts at the return URL. */
export async function openProviderPage(login: FederatedLogin): Promise<string | null> {
  window.location.assign(login.authorizationUrl);
  return null;
}
