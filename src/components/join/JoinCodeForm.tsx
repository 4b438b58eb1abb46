import { type ReactElement, useState } from 'react';

import { Button, TextField } from '@/src/components/ui';
import type { JoinRequest } from '@/src/data/api';
import { parseJoinInput } from '@/src/services/joinInput';

const MAX_INPUT_LENGTH = 500;

type Props = { disabled: boolean; loading: boolean; onSubmit: (request: JoinRequest) => void };

export function JoinCodeForm({ disabled, loading, onSubmit }: Props): ReactElement {
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function changeText(newText: string): void {
    setText(newText);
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
        variant="secondary"
        disabled={disabled}
        loading={loading}
        onPress={submitText}
      />
    </>
  );
}
