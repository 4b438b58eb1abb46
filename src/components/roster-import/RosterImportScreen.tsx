import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { useCanEditClass } from '@/src/components/shared/classes/useCanEditClass';
import { DiscardGuard } from '@/src/components/shared/DiscardGuard';
import { QueryContent } from '@/src/components/shared/QueryContent';
import { Banner, Button, navigateBack, StackScreen } from '@/src/components/ui';
import { useGetClassQuery, useImportRosterMutation } from '@/src/data/api';
import { getErrorMessage } from '@/src/data/errorMessages';
import { formatCount } from '@/src/services/formatText';
import type { RosterSource } from '@/src/services/roster/pickRosterFile';

import { ImportSummary } from './ImportSummary';
import { RosterPreview } from './RosterPreview';
import { RosterSourceForm } from './RosterSourceForm';

const TITLE = 'Import roster';

export function RosterImportScreen(): ReactElement {
  const { classId } = useLocalSearchParams<{ classId: string }>();
  const classQuery = useGetClassQuery({ classId });
  const canEdit = useCanEditClass(classId);
  const [importRoster, { data: result, error, isLoading, reset }] = useImportRosterMutation();
  const [pastedText, setPastedText] = useState('');
  const [source, setSource] = useState<RosterSource | null>(null);

  if (!classQuery.data && classQuery.error) {
    return (
      <StackScreen title={TITLE} modal>
        <QueryContent query={classQuery} errorTitle="This class didn’t load">
          {() => null}
        </QueryContent>
      </StackScreen>
    );
  }

  if (!source || source.roster.error) {
    return (
      <StackScreen title={TITLE} modal>
        {source?.roster.error && (
          <Banner family="error" title={source.name} message={source.roster.error} />
        )}
        <RosterSourceForm
          pastedText={pastedText}
          onChangePastedText={setPastedText}
          onParse={setSource}
        />
        <DiscardGuard isDirty={pastedText !== ''} />
      </StackScreen>
    );
  }

  const { validRows, invalidRows } = source.roster;
  const rows = validRows.map(({ email, name, studentId, groupName }) => ({
    email,
    name,
    studentId,
    groupName,
  }));
  if (result) {
    return (
      <StackScreen
        title={TITLE}
        modal
        scroll={false}
        footer={<Button label="Done" onPress={navigateBack} />}
      >
        <RosterPreview
          validRows={[]}
          invalidRows={invalidRows}
          header={
            <ImportSummary
              classId={classId}
              rows={rows}
              result={result}
              skippedCount={invalidRows.length}
            />
          }
        />
      </StackScreen>
    );
  }

  const resetImport = (): void => {
    reset();
    setSource(null);
  };
  const footer = (
    <>
      {error && <Banner family="error" message={getErrorMessage(error)} />}
      <Button
        label={`Invite ${formatCount(rows.length, 'student')}`}
        icon="email-fast-outline"
        loading={isLoading}
        disabled={!canEdit || rows.length === 0}
        onPress={() => importRoster({ classId, importRosterRequest: { rows } })}
      />
    </>
  );
  return (
    <StackScreen title={TITLE} modal scroll={false} footer={footer}>
      <RosterPreview
        validRows={validRows}
        invalidRows={invalidRows}
        header={
          <Banner
            icon="file-delimited-outline"
            title={source.name}
            message="Nobody is emailed until you choose Invite."
            action={{ label: 'Change', onPress: resetImport }}
          />
        }
      />
      <DiscardGuard isDirty={pastedText !== ''} />
    </StackScreen>
  );
}
