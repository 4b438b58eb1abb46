require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
// expo-router/testing-library installs this mock, which lacks the isWorkletFunction that
// react-native-sortables calls.
jest.mock('react-native-reanimated/mock', () => {
  const reanimated = jest.requireActual('react-native-reanimated');
  // Jest's ScrollView has no native view whose offset could be observed.
  const useScrollViewOffset = () => reanimated.useSharedValue(0);
  return { __esModule: true, ...reanimated, useScrollViewOffset };
});
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
// Jest has no layout, and FlashList renders only the rows that fit its measured size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 50 }),
}));
jest.mock('expo-audio', () => require('@/src/testing/fakeAudio').expoAudio);
jest.mock('expo-file-system', () => require('@/src/testing/fakeFileSystem').expoFileSystem);
jest.mock('expo-video', () => require('@/src/testing/fakeVideo').expoVideo);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
// The root layout loads the fonts. Without it, each icon would load its font and render again.
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));
jest.mock('expo-secure-store', () => {
  const storage = require('@react-native-async-storage/async-storage');
  return {
    getItemAsync: (key) => storage.getItem(key),
    setItemAsync: (key, value) => storage.setItem(key, value),
    deleteItemAsync: (key) => storage.removeItem(key),
  };
});

// Node's FormData would turn a `{ uri }` part into a string. axios reads this global on import.
globalThis.FormData = require('react-native/Libraries/Network/FormData').default;

// @exodus/bytes requires utf-16le under Node.
globalThis.TextDecoder = require('node:util').TextDecoder;

beforeEach(() => require('@react-native-async-storage/async-storage').clear());
beforeEach(() => require('@/src/testing/fakeAudio').resetFakeAudio());
beforeEach(() => require('@/src/testing/fakeVideo').resetFakeVideo());
beforeEach(() => require('@/src/testing/fakeFileSystem').resetFakeFileSystem());

// renderRouter installs a new fake clock. A store created under the previous test's clock would keep
// that clock's requestAnimationFrame, which never fires, and would not notify its subscribers.
// Not in afterEach: StatusBar would then unmount under real timers and pass a fake handle to Node's
// clearImmediate, which stops every later immediate.
beforeEach(() => jest.useRealTimers());

// The store notifies its subscribers on the next animation frame, which must precede the teardown.
afterAll(() => {
  jest.useRealTimers();
  return new Promise((resolve) => requestAnimationFrame(resolve));
});
