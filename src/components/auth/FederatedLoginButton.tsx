import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Button, showToast } from '@/src/components/ui';
import { useGetSignInOptionsQuery, useStartFederatedLoginMutation } from '@/src/data/api';
import { getErrorMessage } from '@/src/data/errorMessages';
import { APP_PLATFORM, openProviderPage } from '@/src/services/providerPage';
import { saveLoginSecret } from '@/src/storage/loginSecret';

/** Renders nothing unless the operator has configured a provider. */
export function FederatedLoginButton(): ReactElement | null {
  const providerName = useGetSignInOptionsQuery().data?.providerName;
  const [startFederatedLogin] = useStartFederatedLoginMutation();
  const [isStarting, setIsStarting] = useState(false);
  if (!providerName) return null;

  async function startLogin(): Promise<void> {
    const startFederatedLoginRequest = { platform: APP_PLATFORM };
    const login = await startFederatedLogin({ startFederatedLoginRequest }).unwrap();
    await saveLoginSecret(login.loginSecret);
    const returnUrl = await openProviderPage(login);
    if (!returnUrl) return;
    const params = Object.fromEntries(new URL(returnUrl).searchParams);
    router.navigate({ pathname: '/federated-login', params });
  }

  return (
    <Button
      label={`Continue with ${providerName}`}
      variant="secondary"
      loading={isStarting}
      onPress={() => {
        setIsStarting(true);
        startLogin()
          .catch((error) => showToast(getErrorMessage(error), 'error'))
          .finally(() => setIsStarting(false));
      }}
    />
  );
}
