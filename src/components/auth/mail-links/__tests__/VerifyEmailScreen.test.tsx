import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { createErrorResponse } from '@/src/testing/fakeApi';
import { pressControl } from '@/src/testing/interactions';
import { renderScreen } from '@/src/testing/renderScreen';

import { VerifyEmailScreen } from '../VerifyEmailScreen';

test('a link opened over an expired one can be confirmed', async () => {
  await renderScreen(<VerifyEmailScreen />, {
    path: 'verify-email',
    url: '/verify-email?token=expired',
    routes: { 'POST /auth/verify-email': createErrorResponse(404, 'invalid_token') },
  });
  await pressControl('Confirm my email');
  await screen.findByText('This link no longer works');

  act(() => router.navigate('/verify-email?token=valid'));

  expect(screen.getByRole('button', { name: 'Confirm my email' })).toBeVisible();
});
