import { fireEvent, screen } from 'expo-router/testing-library';

import { createErrorResponse } from '@/src/testing/fakeApi';
import { renderScreen } from '@/src/testing/renderScreen';

import { SignUpScreen } from '../SignUpScreen';

function submitForm(password) {
  fireEvent.changeText(screen.getByLabelText('Name'), 'Test Learner');
  fireEvent.changeText(screen.getByLabelText('Email'), 'learner@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Create account' }));
}

test('rejects a password of 7 characters', async () => {
  await renderScreen(<SignUpScreen />, { user: null });

  submitForm('1234567');

  expect(await screen.findByText('Use at least 8 characters.')).toBeVisible();
});

test('shows a field error from the server at its field', async () => {
  const refusal = createErrorResponse(422, 'validation_failed', 'Fix it.', { email: 'Taken.' });
  await renderScreen(<SignUpScreen />, { user: null, routes: { 'POST /auth/signup': refusal } });

  submitForm('12345678');

  expect(await screen.findByHintText('Taken.')).toBe(screen.getByLabelText('Email'));
  expect(screen.queryByText('Fix it.')).toBeNull();
});
