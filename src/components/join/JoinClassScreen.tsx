import { useLocalSearchParams } from 'expo-router';
import castArray from 'lodash/castArray';
import { type ReactElement, useEffect, useState } from 'react';

import { Skeleton, StackScreen } from '@/src/components/ui';
import { type JoinRequest, usePreviewClassMutation } from '@/src/data/api';
import { useIsKeyboardVisible } from '@/src/hooks/useIsKeyboardVisible';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { radii } from '@/src/theme';

import { JoinCodeForm } from './JoinCodeForm';
import { JoinConfirmation } from './JoinConfirmation';
import { JoinErrorBanner } from './JoinErrorBanner';
import { JoinScanner } from './JoinScanner';

/** The parameters of the link that opened the screen. */
type Props = { code: string | undefined; token: string | undefined };

function JoinClass({ code, token }: Props): ReactElement {
  const isOnline = useIsOnline();
  const [previewClass, { data, error, isLoading, originalArgs, reset }] = usePreviewClassMutation();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [codeText, setCodeText] = useState(code ?? '');
  const request = originalArgs?.joinRequest;

  useEffect(() => {
    if (code || token) void previewClass({ joinRequest: { code, token } });
  }, [code, token, previewClass]);

  const findClass = (joinRequest: JoinRequest): void => void previewClass({ joinRequest });

  function clearClass(): void {
    reset();
    if (codeText === code) setCodeText('');
  }

  const isOpeningLink = isLoading && request?.code === code && request?.token === token;

  function renderContent(): ReactElement {
    if (data && request)
      return <JoinConfirmation joinableClass={data} request={request} onCancel={clearClass} />;
    if (isOpeningLink) return <Skeleton height={200} radius={radii.card} />;
    return (
      <>
        {!isKeyboardVisible && <JoinScanner disabled={!isOnline || isLoading} onScan={findClass} />}
        {error && request && <JoinErrorBanner error={error} onRetry={() => findClass(request)} />}
        <JoinCodeForm
          text={codeText}
          onChangeText={setCodeText}
          disabled={!isOnline}
          loading={isLoading}
          onSubmit={findClass}
        />
      </>
    );
  }

  return (
    <StackScreen title="Join a class" width="narrow">
      {renderContent()}
    </StackScreen>
  );
}

export function JoinClassScreen(): ReactElement {
  const params = useLocalSearchParams();
  // A repeated parameter is a new array on each render, which would repeat the effect's request.
  const [code, token] = [params.code, params.token].map((value) => castArray(value)[0]);
  // A link that opens over this screen changes only its parameters.
  return <JoinClass key={`${code}:${token}`} code={code} token={token} />;
}
