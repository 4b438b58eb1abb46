import { fireEvent, screen } from '@testing-library/react-native';

import { networkError } from '@/src/testing/fakeApi';
import { pressControl } from '@/src/testing/interactions';
import { renderClassScreen } from '@/src/testing/renderClassScreen';

import { RosterImportScreen } from '../RosterImportScreen';

test('a pasted list that cannot be read has its error at the field', async () => {
  await renderClassScreen(<RosterImportScreen />, {});
  fireEvent.changeText(screen.getByLabelText('Or paste a list'), 'name,id\nAna,1');

  await pressControl('Preview list');

  expect(screen.getByHintText(/no email column/)).toHaveDisplayValue('name,id\nAna,1');
});

describe('a removed student in the roster', () => {
  const IMPORT = 'POST /classes/class-1/invitations';

  async function importRemovedStudent(reinvitationResponse = { invitedCount: 1 }) {
    const importResponse = {
      invitedCount: 0,
      existingCount: 0,
      removedEmails: ['ana@example.edu'],
    };
    const testStore = await renderClassScreen(<RosterImportScreen />, {
      [IMPORT]: ({ body }) => (body.reinviteRemoved ? reinvitationResponse : importResponse),
    });
    fireEvent.changeText(
      screen.getByLabelText('Or paste a list'),
      'email,name,id\nana@example.edu,Ana,001',
    );
    await pressControl('Preview list');
    await pressControl('Invite 1 student');
    return testStore;
  }

  test('is reported as not invited', async () => {
    await importRemovedStudent();

    expect(screen.getByText('1 removed student was not invited.')).toBeVisible();
  });

  test('is invited again on request, with the row’s student ID', async () => {
    const { fakeApi } = await importRemovedStudent();

    await pressControl('Invite Ana again');

    expect(fakeApi.getRequests(IMPORT)[1].body).toEqual({
      rows: [{ email: 'ana@example.edu', name: 'Ana', studentId: '001' }],
      reinviteRemoved: true,
    });
    expect(screen.getByText('1 student invited')).toBeVisible();
  });

  test('stays uninvited when the request fails', async () => {
    await importRemovedStudent(networkError);

    await pressControl('Invite Ana again');

    expect(screen.getByText(/Check your connection/)).toBeVisible();
    expect(screen.getByText('1 removed student was not invited.')).toBeVisible();
  });
});
