import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { selectToken } from '@/src/data/session/sessionSlice';
import { createErrorResponse, networkError } from '@/src/testing/fakeApi';
import { renderScreen } from '@/src/testing/renderScreen';
import { learner } from '@/src/testing/testStore';

import { SignInScreen } from '../SignInScreen';

function renderSignIn(response) {
  return renderScreen(<SignInScreen />, { user: null, routes: { 'POST /auth/signin': response } });
}

function submitCredentials(email, password) {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

test('starts a session with the trimmed email and the password as typed', async () => {
  const { store, fakeApi } = await renderSignIn({ token: 'new-token', user: learner });

  submitCredentials(' learner@example.com ', ' pass word ');

  await waitFor(() => expect(selectToken(store.getState())).toBe('new-token'));
  expect(fakeApi.getRequests('POST /auth/signin')[0].body).toEqual({
    email: 'learner@example.com',
    password: ' pass word ',
  });
});

test('shows field errors without sending a request', async () => {
  const { fakeApi } = await renderSignIn(null);

  submitCredentials('learner', '');

  expect(await screen.findByText('Enter an email address like name@school.edu.')).toBeVisible();
  expect(screen.getByText('Enter your password.')).toBeVisible();
  expect(fakeApi.getRequests('POST /auth/signin')).toEqual([]);
});

test('shows a refusal and keeps the typed email', async () => {
  await renderSignIn(createErrorResponse(401, 'invalid_credentials', 'No match.'));

  submitCredentials('learner@example.com', 'wrong password');

  expect(await screen.findByText('No match.')).toBeVisible();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('learner@example.com');
});

test('says when the server cannot be reached', async () => {
  await renderSignIn(networkError);

  submitCredentials('learner@example.com', 'password');

  expect(await screen.findByText(/Check your connection/)).toBeVisible();
});

test('passes the typed email on to sign-up', async () => {
  await renderSignIn(null);
  fireEvent.changeText(screen.getByLabelText('Email'), 'learner@example.com');

  fireEvent.press(screen.getByRole('button', { name: 'Create an account' }));

  expect(screen).toHavePathname('/sign-up');
  expect(screen).toHaveSearchParams(expect.objectContaining({ email: 'learner@example.com' }));
});
