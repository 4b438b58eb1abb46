import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { Banner, Skeleton, StackScreen } from '@/src/components/ui';
import { type JoinRequest, usePreviewClassMutation } from '@/src/data/api';
import { getErrorMessage } from '@/src/data/errorMessages';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { radii } from '@/src/theme';

import { JoinCodeForm } from './JoinCodeForm';
import { JoinConfirmation } from './JoinConfirmation';
import { JoinScanner } from './JoinScanner';

export function JoinClassScreen(): ReactElement {
  const { code, token } = useLocalSearchParams<{ code?: string; token?: string }>();
  const isOnline = useIsOnline();
  const [previewClass, { data, error, isLoading, originalArgs, reset }] = usePreviewClassMutation();
  const request = originalArgs?.joinRequest;

  useEffect(() => {
    if (code || token) void previewClass({ joinRequest: { code, token } });
  }, [code, token, previewClass]);

  const findClass = (joinRequest: JoinRequest): void => void previewClass({ joinRequest });
  const isOpeningLink = isLoading && request?.code === code && request?.token === token;

  function renderContent(): ReactElement {
    if (data && request)
      return <JoinConfirmation joinableClass={data} request={request} onCancel={reset} />;
    if (isOpeningLink) return <Skeleton height={200} radius={radii.card} />;
    return (
      <>
        <JoinScanner disabled={!isOnline || isLoading} onScan={findClass} />
        {error && request && (
          <Banner
            family="error"
            message={getErrorMessage(error)}
            action={{ label: 'Retry', onPress: () => findClass(request) }}
          />
        )}
        <JoinCodeForm disabled={!isOnline} loading={isLoading} onSubmit={findClass} />
      </>
    );
  }

  return (
    <StackScreen title="Join a class" width="narrow">
      {renderContent()}
    </StackScreen>
  );
}
