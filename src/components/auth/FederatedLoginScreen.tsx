import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button, Text } from '@/src/components/ui';
import { useFinishFederatedLoginMutation } from '@/src/data/api';
import { getErrorMessage } from '@/src/data/errorMessages';
import { accountCreated } from '@/src/data/session/pendingLinkSlice';
import { useAppDispatch } from '@/src/hooks/useStore';
import { takeLoginSecret } from '@/src/storage/loginSecret';
import { spacing, useTheme } from '@/src/theme';

import { AuthLayout } from './AuthLayout';

type Params = { code?: string; isNewAccount?: string; error?: string };

const FAILURE_MESSAGE = 'Your sign-in provider couldn’t confirm who you are. Please try again.';
const ERROR_MESSAGES: Partial<Record<string, string>> = {
  canceled: 'The sign-in was canceled before it finished.',
  expired: 'That sign-in has expired. Please start again.',
  email_unverified:
    'A Bellside account already uses this email, and your provider hasn’t confirmed that it’s yours. Sign in with your password instead.',
};

/** The return address of a federated login. It exchanges the one-time code for a session. */
export function FederatedLoginScreen(): ReactElement {
  const { code, isNewAccount, error: errorCode = '' } = useLocalSearchParams<Params>();
  const spinnerColor = useTheme().families.brand.foreground;
  const dispatch = useAppDispatch();
  const [finishFederatedLogin, { error }] = useFinishFederatedLoginMutation();

  useEffect(() => {
    if (!code) return;
    if (isNewAccount === 'true') dispatch(accountCreated());
    void takeLoginSecret().then((secret) =>
      finishFederatedLogin({ finishFederatedLoginRequest: { code, loginSecret: secret ?? '' } }),
    );
  }, [code, isNewAccount, dispatch, finishFederatedLogin]);

  if (code && !error) {
    return (
      <AuthLayout title="Signing you in…">
        <View style={styles.progress}>
          <ActivityIndicator aria-label="Signing you in" color={spinnerColor} />
          <Text tone="secondary" style={styles.message}>
            This only takes a moment.
          </Text>
        </View>
      </AuthLayout>
    );
  }
  const message = error ? getErrorMessage(error) : (ERROR_MESSAGES[errorCode] ?? FAILURE_MESSAGE);
  return (
    <AuthLayout title="You’re not signed in" error={message}>
      <Button label="Back to sign in" onPress={() => router.dismissTo('/sign-in')} />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  message: { flex: 1 },
});
