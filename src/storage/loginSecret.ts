import { credentialStorage } from './credentialStorage';

const STORAGE_KEY = 'bellside.loginSecret';

/** Keeps a federated login's secret while the provider's page replaces or covers the app. */
export function saveLoginSecret(secret: string): Promise<void> {
  return credentialStorage.setItem(STORAGE_KEY, secret);
}

export async function takeLoginSecret(): Promise<string | null> {
  const secret = await credentialStorage.getItem(STORAGE_KEY);
  await credentialStorage.removeItem(STORAGE_KEY);
  return secret;
}
