import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { TextInput } from 'react-native';
import { Provider } from 'react-redux';

import { GroupLayout } from '@/src/components/navigation/GroupLayout';
import { RootNavigator } from '@/src/components/navigation/RootNavigator';
import { lessonStored, selectStoredLessons } from '@/src/data/lessons/lessonContentSlice';
import { selectToken } from '@/src/data/session/sessionSlice';
import { createErrorResponse } from '@/src/testing/fakeApi';
import { flushFrames, pressControl } from '@/src/testing/interactions';
import { quiz } from '@/src/testing/lessonFixtures';
import { createTestStore, educator, learner } from '@/src/testing/testStore';

import { ResetPasswordScreen } from '../ResetPasswordScreen';

const EmptyScreen = () => null;
const RESET_PATH = `/reset-password?email=${educator.email}`;
const RESET_LINK = `${RESET_PATH}&code=ABCD2345`;

async function renderApp(user, resetResponse = { token: 'new-token', user: educator }) {
  const context = await createTestStore({
    user,
    routes: { 'POST /auth/reset-password': resetResponse },
  });
  context.store.dispatch(lessonStored(quiz));
  renderRouter(
    {
      _layout: () => <RootNavigator linkUrl={null} />,
      '(auth)/_layout': GroupLayout,
      '(auth)/sign-in': EmptyScreen,
      '(modals)/_layout': GroupLayout,
      '(modals)/paywall': EmptyScreen,
      '(screens)/_layout': GroupLayout,
      '(screens)/editor': () => <TextInput testID="editor" />,
      '(tabs)/_layout': GroupLayout,
      '(tabs)/index': EmptyScreen,
      'reset-password': ResetPasswordScreen,
    },
    {
      initialUrl: user ? '/editor' : '/sign-in',
      wrapper: ({ children }) => <Provider store={context.store}>{children}</Provider>,
    },
  );
  await flushFrames();
  return context;
}

async function openLink(url) {
  act(() => router.navigate(url));
  await flushFrames();
}

async function resetPassword() {
  await openLink(RESET_LINK);
  fireEvent.changeText(screen.getByLabelText('New password'), 'a-new-password');
  await pressControl('Save and sign in');
  await flushFrames();
}

test('a link opened over "Check your email" fills in its code', async () => {
  await renderApp(null);
  await openLink(RESET_PATH);

  await openLink(RESET_LINK);

  expect(screen.getByDisplayValue('ABCD2345')).toBeVisible();
});

test('a refused code keeps the signed-in account and its data', async () => {
  const { store } = await renderApp(learner, createErrorResponse(422, 'validation_failed'));

  await resetPassword();

  expect(selectToken(store.getState())).toBe('token-of-learner-1');
  expect(selectStoredLessons(store.getState())).toEqual({ [quiz.id]: quiz });
});

test.each([
  ['no account', null],
  ['the same account', educator],
  ['another account', learner],
])('an accepted code opens the Library in the new session, from %s', async (_name, user) => {
  const { store } = await renderApp(user);

  await resetPassword();

  expect(selectToken(store.getState())).toBe('new-token');
  expect(screen).toHavePathname('/');
});

test('an accepted code keeps the data of the same account', async () => {
  const { store } = await renderApp(educator);

  await resetPassword();

  expect(selectStoredLessons(store.getState())).toEqual({ [quiz.id]: quiz });
});

test('an accepted code erases the data and unmounts the screens of another account', async () => {
  const { store } = await renderApp(learner);
  expect(screen.getByTestId('editor')).toBeVisible();

  await resetPassword();

  expect(selectStoredLessons(store.getState())).toEqual({});
  expect(screen.queryByTestId('editor', { includeHiddenElements: true })).toBeNull();
});
