import { type ReactElement, useState } from 'react';

import { Button, EmptyState, RowGroup, showToast, TextField } from '@/src/components/ui';
import { useIsKeyboardVisible } from '@/src/hooks/useIsKeyboardVisible';
import { parseRoster } from '@/src/services/parseRoster';
import { pickRosterFile, type RosterSource } from '@/src/services/roster/pickRosterFile';

type Props = {
  pastedText: string;
  onChangePastedText: (text: string) => void;
  onParse: (source: RosterSource) => void;
};

export function RosterSourceForm({ pastedText, onChangePastedText, onParse }: Props): ReactElement {
  const isKeyboardVisible = useIsKeyboardVisible();
  const [pasteError, setPasteError] = useState<string>();

  function chooseFile(): void {
    pickRosterFile().then(
      (source) => source && onParse(source),
      () => showToast('That file couldn’t be read. Try again.', 'error'),
    );
  }

  function parsePastedText(): void {
    const roster = parseRoster(new TextEncoder().encode(pastedText));
    if (roster.error) setPasteError(roster.error);
    else onParse({ name: 'Pasted list', roster });
  }

  function changePastedText(text: string): void {
    setPasteError(undefined);
    onChangePastedText(text);
  }

  return (
    <>
      {!isKeyboardVisible && (
        <RowGroup>
          <EmptyState
            icon="file-delimited-outline"
            title="Invite a whole class"
            message="Use a CSV file with email and name columns, up to 2,000 rows. Student ID and group columns are kept."
            action={{ label: 'Choose a file', onPress: chooseFile }}
          />
        </RowGroup>
      )}
      <TextField
        label="Or paste a list"
        placeholder="ana@school.edu, Ana Silva"
        hint="One student on each line. Cells copied from a spreadsheet work too."
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        value={pastedText}
        error={pasteError}
        onChangeText={changePastedText}
      />
      <Button
        label="Preview list"
        variant={pastedText === '' ? 'secondary' : 'primary'}
        disabled={pastedText.trim() === ''}
        onPress={parsePastedText}
      />
    </>
  );
}
