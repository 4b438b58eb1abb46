/** Routes that open while signed out, and so are not opened again after sign-in. */
const SIGNED_OUT_PATHS = [
  '/',
  '/federated-login',
  '/forgot-password',
  '/invitation',
  '/reset-password',
  '/sign-in',
  '/sign-up',
  '/verify-email',
];

const APP_PROTOCOL = 'bellside:';

/** Returns the path and query of a link that needs a signed-in user, or null for any other. */
export function getSignedInPath(linkUrl: string): string | null {
  if (!URL.canParse(linkUrl)) return null;
  const { protocol, host, pathname, search } = new URL(linkUrl);
  // In `bellside://join/CODE` the first segment parses as the host. Expo Go prefixes `/--`.
  const segments =
    protocol === APP_PROTOCOL ? `${host}/${pathname}` : pathname.replace(/^\/--/, '');
  const path = `/${segments.split('/').filter(Boolean).join('/')}`;
  return SIGNED_OUT_PATHS.includes(path) ? null : path + search;
}
