import { act, screen } from 'expo-router/testing-library';

import { createLessonContent } from '@/src/data/authoring/lessonContent';
import { lessonEdited } from '@/src/data/authoring/lessonEditsSlice';
import { freeEntitlement, premiumEntitlement } from '@/src/testing/entitlements';
import { networkError } from '@/src/testing/fakeApi';
import { pressControl } from '@/src/testing/interactions';
import { renderScreen } from '@/src/testing/renderScreen';
import { educator, learner } from '@/src/testing/testStore';

import { AccountScreen } from '../AccountScreen';

function renderAccount(routes, user = learner) {
  return renderScreen(<AccountScreen />, {
    user,
    routes: { 'GET /me/entitlement': freeEntitlement, ...routes },
  });
}

test('a free account leads to the plans', async () => {
  await renderAccount({});

  await pressControl(/Free plan/);

  expect(screen).toHavePathname('/paywall');
});

test('shows an active subscription', async () => {
  await renderAccount({ 'GET /me/entitlement': premiumEntitlement });

  expect(await screen.findByText('Annual subscription')).toBeVisible();
  expect(await screen.findByText('Active')).toBeVisible();
});

test('shows when a license ended', async () => {
  const license = {
    institutionName: 'Northfield',
    endsAt: '2020-06-15T12:00:00Z',
    trial: true,
    active: false,
  };

  await renderAccount({ 'GET /me/entitlement': { ...freeEntitlement, licenses: [license] } });

  expect(await screen.findByText(/^Ended Jun 1\d, 2020$/)).toBeVisible();
});

test('offers Retry when the access did not load', async () => {
  const { fakeApi } = await renderAccount({ 'GET /me/entitlement': networkError });
  fakeApi.routes['GET /me/entitlement'] = premiumEntitlement;

  await pressControl('Retry');

  expect(await screen.findByText('Annual subscription')).toBeVisible();
});

test('an unverified account can ask for a new link', async () => {
  await renderAccount({ 'POST /me/verification-mail': null }, { ...learner, emailVerified: false });

  await pressControl('Resend');

  expect(await screen.findByText('We sent you a new link')).toBeVisible();
});

test('a verified account accepts an invitation without its link', async () => {
  await renderAccount({
    'GET /me/staff-invitations': [{ id: 'i1', role: 'educator', institutionName: 'Northfield' }],
    'POST /staff-invitations/i1/accept': { ...educator, id: learner.id },
  });

  await pressControl('Accept');

  expect(await screen.findByText('Educator')).toBeVisible();
});

test('warns of unsaved lesson changes before signing out', async () => {
  const { store } = await renderAccount({}, educator);
  const edit = { baseRevision: 1, content: createLessonContent('quiz') };
  act(() => void store.dispatch(lessonEdited({ lessonId: 'lesson-1', edit })));

  await pressControl('Sign out');

  expect(screen.getByText(/Unsaved changes to your lessons will be lost/)).toBeVisible();
});
