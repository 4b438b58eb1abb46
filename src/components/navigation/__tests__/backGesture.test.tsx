import { act, renderRouter, screen } from 'expo-router/testing-library';
import { ScreenStackItem } from 'react-native-screens';
import { Provider } from 'react-redux';

import { createTestStore, learner } from '@/src/testing/testStore';

import { GroupLayout } from '../GroupLayout';
import { RootNavigator } from '../RootNavigator';

const EmptyScreen = () => null;

test('the root stack and a group stack both disable the full-screen back swipe', async () => {
  const { store } = await createTestStore({ routes: { 'GET /me': learner } });
  renderRouter(
    {
      _layout: () => <RootNavigator linkUrl={null} />,
      '(auth)/_layout': GroupLayout,
      '(auth)/sign-in': EmptyScreen,
      '(modals)/_layout': GroupLayout,
      '(modals)/paywall': EmptyScreen,
      '(screens)/_layout': GroupLayout,
      '(screens)/join': EmptyScreen,
      '(tabs)/_layout': GroupLayout,
      '(tabs)/index': EmptyScreen,
    },
    {
      initialUrl: '/join',
      wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
    },
  );
  await act(() => jest.advanceTimersByTimeAsync(0));

  const stackItems = screen.UNSAFE_getAllByType(ScreenStackItem);

  expect(stackItems.map(({ props }) => props.fullScreenSwipeEnabled)).toEqual([false, false]);
});
