import { fireEvent, screen } from 'expo-router/testing-library';

import { selectToken } from '@/src/data/session/sessionSlice';
import { createErrorResponse } from '@/src/testing/fakeApi';
import { pressControl } from '@/src/testing/interactions';
import { renderScreen } from '@/src/testing/renderScreen';
import { learner } from '@/src/testing/testStore';

import { ChangePasswordScreen } from '../ChangePasswordScreen';

test('a first password needs no current one, and replaces the session', async () => {
  const { store } = await renderScreen(<ChangePasswordScreen />, {
    user: { ...learner, hasPassword: false },
    routes: { 'PUT /me/password': { token: 'new-token', user: learner } },
  });

  fireEvent.changeText(screen.getByLabelText('New password'), 'a new password');
  await pressControl('Save password');

  expect(selectToken(store.getState())).toBe('new-token');
});

test('shows a wrong current password at its field', async () => {
  const refusal = createErrorResponse(422, 'validation_failed', '', { currentPassword: 'Not it.' });
  await renderScreen(<ChangePasswordScreen />, { routes: { 'PUT /me/password': refusal } });

  fireEvent.changeText(screen.getByLabelText('Current password'), 'wrong');
  fireEvent.changeText(screen.getByLabelText('New password'), 'a new password');
  await pressControl('Save password');

  expect(screen.getByLabelText('Current password')).toHaveProp('accessibilityHint', 'Not it.');
});
