import { screen, waitFor } from 'expo-router/testing-library';
import { openAuthSessionAsync } from 'expo-web-browser';

import { selectToken } from '@/src/data/session/sessionSlice';
import { saveLoginSecret } from '@/src/storage/loginSecret';
import { pressControl } from '@/src/testing/interactions';
import { renderScreen } from '@/src/testing/renderScreen';
import { learner } from '@/src/testing/testStore';

import { FederatedLoginButton } from '../FederatedLoginButton';
import { FederatedLoginScreen } from '../FederatedLoginScreen';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

function renderButton(providerName) {
  return renderScreen(<FederatedLoginButton />, {
    user: null,
    routes: {
      'GET /auth/options': { providerName },
      'POST /auth/federated/start': {
        authorizationUrl: 'https://provider.example/authorize',
        returnUrl: 'bellside://federated-login',
        loginSecret: 'secret',
      },
    },
  });
}

test('there is no button without a provider', async () => {
  await renderButton(null);

  expect(screen.queryByRole('button')).toBeNull();
});

test('the code from the sign-in sheet goes to the return screen', async () => {
  jest
    .mocked(openAuthSessionAsync)
    .mockResolvedValue({ type: 'success', url: 'bellside://federated-login?code=abc' });
  await renderButton('Northfield');

  await pressControl('Continue with Northfield');

  expect(screen).toHavePathname('/federated-login');
  expect(screen).toHaveSearchParams(expect.objectContaining({ code: 'abc' }));
});

test('the return screen exchanges the code and the stored secret for a session', async () => {
  await saveLoginSecret('secret');

  const { store, fakeApi } = await renderScreen(<FederatedLoginScreen />, {
    user: null,
    url: '/screen-under-test?code=abc',
    routes: { 'POST /auth/federated/finish': { token: 'new-token', user: learner } },
  });

  await waitFor(() => expect(selectToken(store.getState())).toBe('new-token'));
  expect(fakeApi.getRequests('POST /auth/federated/finish')[0].body).toEqual({
    code: 'abc',
    loginSecret: 'secret',
  });
});
