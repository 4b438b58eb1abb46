import { act, renderRouter } from 'expo-router/testing-library';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Provider } from 'react-redux';

import { OfflineBanner } from '@/src/components/navigation/OfflineBanner';
import { ScreenBannerContext, ToastHost } from '@/src/components/ui';
import { productionServices, ServicesContext, type Services } from '@/src/services/ServicesContext';
import { startSubmissionSender } from '@/src/services/submissionSender';

import { createTestStore, type TestStore, type TestStoreOptions } from './testStore';

type Options = TestStoreOptions & {
  services?: Partial<Services>;
  /** The screen's route pattern and the URL to open, such as `sounds/[id]` and `/sounds/s3-gallop`. */
  path?: string;
  url?: string;
  /** A store from `createTestStore`, for a test that prepares state before rendering. */
  testStore?: TestStore;
};

/**
 * Renders one screen in a router with the real store, a running submission queue and a fake API.
 * Every other path is an empty screen, so `expect(screen).toHavePathname(…)` checks navigation.
 * Timers are fake.
 */
export async function renderScreen(
  element: ReactElement,
  {
    services,
    path = 'screen-under-test',
    url = `/${path}`,
    testStore,
    ...storeOptions
  }: Options = {},
): Promise<TestStore> {
  const context = testStore ?? (await createTestStore(storeOptions));
  const allServices = { ...productionServices, ...services };

  function Providers({ children }: { children: ReactNode }): ReactElement {
    useEffect(() => startSubmissionSender(context), []);
    return (
      <ServicesContext value={allServices}>
        <Provider store={context.store}>
          <ScreenBannerContext value={<OfflineBanner />}>{children}</ScreenBannerContext>
          <ToastHost />
        </Provider>
      </ServicesContext>
    );
  }

  renderRouter(
    { index: () => null, '[...path]': () => null, [path]: () => element },
    { initialUrl: url, wrapper: Providers },
  );
  // Lets the requests made on mount settle.
  await act(() => jest.advanceTimersByTimeAsync(0));
  return context;
}
