import { fireEvent, screen } from 'expo-router/testing-library';

import { unavailableBillingService } from '@/src/services/billing/unavailableBillingService';
import { freeEntitlement, premiumEntitlement } from '@/src/testing/entitlements';
import { createErrorResponse, networkError } from '@/src/testing/fakeApi';
import { renderScreen } from '@/src/testing/renderScreen';

import { PaywallScreen } from '../PaywallScreen';

const plans = [
  { id: 'annual', price: 60, currencyCode: 'USD' },
  { id: 'monthly', price: 10, currencyCode: 'USD' },
];

function renderPaywall({ billing = {}, response = premiumEntitlement, isOnline = true } = {}) {
  const store = {
    ...unavailableBillingService,
    getPlans: async () => plans,
    purchase: async (planId) => ({ id: 'premium', planId, receipt: `receipt-${planId}` }),
    ...billing,
  };
  return renderScreen(<PaywallScreen />, {
    services: { billing: store },
    routes: { 'GET /me/entitlement': freeEntitlement, 'POST /subscriptions': response },
    isOnline,
  });
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

test('sends the receipt of the selected plan and returns to the Library', async () => {
  const { fakeApi } = await renderPaywall();

  fireEvent.press(screen.getByRole('radio', { name: /Monthly/ }));
  pressButton('Subscribe for $10.00 a month');

  await screen.findByText('Premium is unlocked');
  expect(fakeApi.getRequests('POST /subscriptions')[0].body).toEqual({
    receipt: 'receipt-monthly',
  });
  expect(screen).toHavePathname('/');
});

test('shows what the annual plan saves', async () => {
  await renderPaywall();

  expect(screen.getByText('Save 50%')).toBeVisible();
  expect(screen.getByText('$5.00 a month, billed yearly')).toBeVisible();
});

test('shows a failed purchase', async () => {
  await renderPaywall({ billing: { purchase: jest.fn().mockRejectedValue(new Error()) } });

  pressButton(/Subscribe/);

  expect(await screen.findByText(/couldn’t complete the purchase/)).toBeVisible();
});

test('disables both actions while the store is slow', async () => {
  await renderPaywall({ billing: { purchase: () => new Promise(() => {}) } });

  pressButton(/Subscribe/);

  expect(screen.getByRole('button', { name: /Subscribe/ })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Restore purchase' })).toBeDisabled();
});

test('points to Restore when a paid receipt does not reach the server', async () => {
  await renderPaywall({ response: networkError });

  pressButton(/Subscribe/);

  expect(await screen.findByText(/then choose Restore purchase/)).toBeVisible();
});

test('shows why the server refused a receipt', async () => {
  await renderPaywall({ response: createErrorResponse(409, 'receipt_in_use', 'Already used.') });

  pressButton(/Subscribe/);

  expect(await screen.findByText('Already used.')).toBeVisible();
});

test('says when there is nothing to restore', async () => {
  await renderPaywall();

  pressButton('Restore purchase');

  expect(await screen.findByText(/no active subscription/)).toBeVisible();
});

test('loads the plans again on Retry', async () => {
  const getPlans = jest.fn().mockRejectedValueOnce(new Error()).mockResolvedValue(plans);
  await renderPaywall({ billing: { getPlans } });

  pressButton('Retry');

  expect(await screen.findByText('Annual')).toBeVisible();
});

test('offers only class and license codes in a build without a store', async () => {
  await renderPaywall({ billing: unavailableBillingService });

  expect(screen.getByText('Plans are unavailable')).toBeVisible();
  expect(screen.getByText('Join a class')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Subscribe/ })).toBeNull();
});

test('disables purchasing while offline', async () => {
  await renderPaywall({ isOnline: false });

  expect(screen.getByRole('button', { name: /Subscribe/ })).toBeDisabled();
});

test.each([
  [
    'Your school’s license has ended',
    {
      licenses: [
        {
          institutionName: 'Test School',
          endsAt: '2020-01-01T00:00:00Z',
          trial: false,
          active: false,
        },
      ],
    },
  ],
  [
    'Your subscription has ended',
    { subscription: { planId: 'annual', expiresAt: '2020-01-01T00:00:00Z', active: false } },
  ],
])('says "%s" to a user who had access', async (expected, grants) => {
  await renderScreen(<PaywallScreen />, {
    routes: { 'GET /me/entitlement': { ...freeEntitlement, ...grants } },
  });

  expect(screen.getByText(expected)).toBeVisible();
});
