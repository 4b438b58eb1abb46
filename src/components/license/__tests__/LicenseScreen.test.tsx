import { screen } from 'expo-router/testing-library';

import { createErrorResponse } from '@/src/testing/fakeApi';
import { renderScreen } from '@/src/testing/renderScreen';

import { LicenseScreen } from '../LicenseScreen';

const license = {
  institutionName: 'Northfield College',
  state: 'trial',
  endsAt: '2100-06-15T12:00:00Z',
  seats: 30,
  usedSeats: 12,
  code: 'ABCD2345EFGH',
  educators: [
    { id: 'e1', displayName: 'Eli', email: 'eli@example.edu', role: 'educator', classCount: 2 },
  ],
  invitations: [
    { id: 'i1', email: 'jo@example.edu', role: 'educator', expiresAt: '2100-01-01T00:00:00Z' },
  ],
  unownedWork: { classes: [{ id: 'c1', name: 'Nursing 2' }], lessons: [] },
};

function renderLicense(response) {
  return renderScreen(<LicenseScreen />, { routes: { 'GET /license': response } });
}

test('shows the state, the seats and the code', async () => {
  await renderLicense(license);

  expect(await screen.findByText('Trial')).toBeVisible();
  expect(await screen.findByText('12 of 30 seats used')).toBeVisible();
  expect(await screen.findByText('ABCD-2345-EFGH')).toBeVisible();
});

test('has no control that changes the license on a phone', async () => {
  await renderLicense(license);

  expect(await screen.findByText('Eli')).toBeVisible();
  expect(
    screen.queryAllByRole('button', { name: /Invite|Remove|New code|Resend|Withdraw|Hand over/ }),
  ).toEqual([]);
});

test('warns when every seat is taken', async () => {
  await renderLicense({ ...license, usedSeats: 30 });

  expect(await screen.findByText('Every seat is taken')).toBeVisible();
});

test('tells anyone but an admin who the screen is for', async () => {
  await renderLicense(createErrorResponse(403, 'forbidden'));

  expect(await screen.findByText('For institution admins')).toBeVisible();
});
