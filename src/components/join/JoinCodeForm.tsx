import { type ReactElement, useState } from 'react';

import { Button, TextField } from '@/src/components/ui';
import type { JoinRequest } from '@/src/data/api';
import { parseJoinInput } from '@/src/services/joinInput';

const MAX_INPUT_LENGTH = 500;

type Props = {
  text: string;
  onChangeText: (text: string) => void;
  disabled: boolean;
  loading: boolean;
  onSubmit: (request: JoinRequest) => void;
};

export function JoinCodeForm({
  text,
  onChangeText,
  disabled,
  loading,
  onSubmit,
}: Props): ReactElement {
  const [error, setError] = useState<string>();

  function changeText(newText: string): void {
    onChangeText(newText);
    setError(undefined);
  }

  function submitText(): void {
    const request = parseJoinInput(text);
    if (!request) setError('Enter the 8-character class code, or paste the link.');
    else if (!disabled) onSubmit(request);
  }

  return (
    <>
      <TextField
        label="Class code or link"
        placeholder="ABCD 2345"
        value={text}
        error={error}
        maxLength={MAX_INPUT_LENGTH}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onChangeText={changeText}
        onSubmitEditing={submitText}
      />
      <Button
        label="Find class"
        variant={text === '' ? 'secondary' : 'primary'}
        disabled={disabled}
        loading={loading}
        onPress={submitText}
      />
    </>
  );
}
