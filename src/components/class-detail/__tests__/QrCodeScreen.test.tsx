import { screen } from '@testing-library/react-native';

import { nursingClass } from '@/src/testing/classFixtures';
import { renderClassScreen } from '@/src/testing/renderClassScreen';

import { QrCodeScreen } from '../QrCodeScreen';

test.each([
  [{ joinOpen: false }, /Joining is closed/],
  [{ archived: true }, /This class is archived/],
  [{ licenseEnded: true }, /Your license has ended/],
])('says why the code does not work for a class with %o', async (overrides, expectedWarning) => {
  await renderClassScreen(<QrCodeScreen />, {
    'GET /classes/class-1': { ...nursingClass, ...overrides },
  });

  expect(screen.getByText(expectedWarning)).toBeVisible();
});
