import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { selectPendingPath } from '@/src/data/session/pendingLinkSlice';
import { createErrorResponse } from '@/src/testing/fakeApi';
import { pressControl } from '@/src/testing/interactions';
import { renderScreen } from '@/src/testing/renderScreen';

import { InvitationScreen } from '../InvitationScreen';

const invitation = {
  id: 'i1',
  email: 'eli@example.edu',
  role: 'educator',
  institutionName: 'Northfield',
};

function renderInvitation(routes, options = {}) {
  return renderScreen(<InvitationScreen />, {
    path: 'invitation',
    url: '/invitation?token=abc',
    routes: { 'GET /staff-invitations': invitation, ...routes },
    ...options,
  });
}

test('a signed-out visitor signs up with the invited address and returns to the link', async () => {
  const { store } = await renderInvitation({}, { user: null });

  await pressControl('Create an account');

  expect(screen).toHavePathname('/sign-up');
  expect(screen).toHaveSearchParams(expect.objectContaining({ email: 'eli@example.edu' }));
  expect(selectPendingPath(store.getState())).toBe('/invitation?token=abc');
});

test('warns when the signed-in account has another address', async () => {
  await renderInvitation({});

  expect(await screen.findByText(/This was sent to eli@example.edu/)).toBeVisible();
});

test('shows why the invitation cannot be accepted', async () => {
  const refusal = createErrorResponse(409, 'license_full', 'Every seat is taken.');
  await renderInvitation({ 'POST /staff-invitations/i1/accept': refusal });

  await pressControl('Accept invitation');

  expect(await screen.findByText('Every seat is taken.')).toBeVisible();
});

test('says when the link no longer works', async () => {
  await renderInvitation({ 'GET /staff-invitations': createErrorResponse(404, 'invalid_token') });

  expect(await screen.findByText('This link no longer works')).toBeVisible();
});

test('a link opened over an expired one shows its invitation', async () => {
  await renderInvitation({
    'GET /staff-invitations': ({ params }) =>
      params.token === 'valid' ? invitation : createErrorResponse(404, 'invalid_token'),
  });
  await screen.findByText('This link no longer works');

  act(() => router.navigate('/invitation?token=valid'));

  expect(await screen.findByText('Teach at Northfield')).toBeVisible();
});
