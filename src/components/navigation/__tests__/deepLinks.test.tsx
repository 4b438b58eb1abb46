import { act, renderRouter, screen } from 'expo-router/testing-library';
import { Text } from 'react-native';
import { Provider } from 'react-redux';

import { createTestStore, learner, signInAs } from '@/src/testing/testStore';

import { GroupLayout } from '../GroupLayout';
import { RootNavigator } from '../RootNavigator';

const EmptyScreen = () => null;

async function openJoinLink(user) {
  const context = await createTestStore({ user, routes: { 'GET /me': learner } });
  renderRouter(
    {
      _layout: () => <RootNavigator linkUrl="bellside://join?code=ABCD2345" />,
      '(auth)/_layout': GroupLayout,
      '(auth)/sign-in': () => <Text>Sign in</Text>,
      '(modals)/_layout': GroupLayout,
      '(modals)/paywall': EmptyScreen,
      '(screens)/_layout': GroupLayout,
      '(screens)/join': EmptyScreen,
      '(tabs)/_layout': GroupLayout,
      '(tabs)/index': EmptyScreen,
    },
    {
      initialUrl: '/join?code=ABCD2345',
      wrapper: ({ children }) => <Provider store={context.store}>{children}</Provider>,
    },
  );
  await act(() => jest.advanceTimersByTimeAsync(0));
  return context;
}

test('a link opens its screen for a signed-in user', async () => {
  await openJoinLink(learner);

  expect(screen).toHavePathnameWithParams('/join?code=ABCD2345');
});

test('a link opened while signed out opens after sign-in', async () => {
  const { store, fakeApi } = await openJoinLink(null);
  expect(screen.getByText('Sign in')).toBeVisible();

  await act(() => signInAs(store, fakeApi, learner));
  await act(() => jest.advanceTimersByTimeAsync(100));

  expect(screen).toHavePathnameWithParams('/join?code=ABCD2345');
});
