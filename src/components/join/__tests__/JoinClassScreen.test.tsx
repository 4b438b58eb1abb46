import { act, fireEvent, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { router } from 'expo-router';
import { DeviceEventEmitter, Linking } from 'react-native';

import { selectPendingPath } from '@/src/data/session/pendingLinkSlice';
import { createErrorResponse } from '@/src/testing/fakeApi';
import { flushUpdates, pressControl } from '@/src/testing/interactions';
import { renderScreen } from '@/src/testing/renderScreen';
import { learner } from '@/src/testing/testStore';

import { JoinClassScreen } from '../JoinClassScreen';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })) },
  CameraView: require('react-native').View,
}));

const PREVIEW = 'POST /classes/preview';
const JOIN = 'POST /classes/join';
const joinableClass = {
  id: 'class-1',
  name: 'Nursing year 2',
  institutionName: 'Test School',
  educatorName: 'Dr. Test',
  alreadyMember: false,
};

const renderJoinScreen = (routes = {}, options = {}) =>
  renderScreen(<JoinClassScreen />, {
    routes: { [PREVIEW]: joinableClass, [JOIN]: joinableClass, ...routes },
    ...options,
  });

async function enterCode(code) {
  fireEvent.changeText(screen.getByLabelText('Class code or link'), code);
  await pressControl('Find class');
}

async function scanCode(data, eventCount = 1) {
  await pressControl('Scan QR code');
  const { onBarcodeScanned } = screen.getByTestId('camera').props;
  act(() => {
    for (let index = 0; index < eventCount; index++) onBarcodeScanned({ data });
  });
  await flushUpdates();
}

test('shows the class name and joins only on confirmation', async () => {
  const { fakeApi } = await renderJoinScreen();

  await enterCode('abcd 2345');
  expect(screen.getByText('Nursing year 2')).toBeVisible();
  expect(fakeApi.getRequests(JOIN)).toEqual([]);

  await pressControl('Join class');
  expect(screen.getByText('You’re in Nursing year 2')).toBeVisible();
  expect(fakeApi.getRequests(JOIN)).toMatchObject([{ body: { code: 'abcd2345' } }]);
});

async function openInvitation(invitedEmail) {
  const testStore = await renderJoinScreen(
    { [PREVIEW]: { ...joinableClass, invitedEmail } },
    { url: '/screen-under-test?token=abc' },
  );
  await screen.findByText('Nursing year 2');
  return testStore;
}

test('names the recipient of an invitation that was sent to another address', async () => {
  await openInvitation('ana@example.edu');

  expect(screen.getByText('This was sent to ana@example.edu')).toBeVisible();
});

test('does not warn about an invitation to the user’s own address', async () => {
  await openInvitation(learner.email);

  expect(screen.queryByText(/This was sent to/)).toBeNull();
});

test('keeps the invitation link for the next sign-in after signing out', async () => {
  const { store } = await openInvitation('ana@example.edu');

  await pressControl('Sign out');

  expect(selectPendingPath(store.getState())).toBe('/join?token=abc');
});

test('five scan events make one request', async () => {
  const { fakeApi } = await renderJoinScreen();

  await scanCode('https://bellside.example/join?code=ABCD2345', 5);

  expect(fakeApi.getRequests(PREVIEW)).toHaveLength(1);
});

test('keeps scanning after an unrelated QR code', async () => {
  await renderJoinScreen();

  await scanCode('https://menu.example');

  expect(screen.getByText('That QR code isn’t for a Bellside class.')).toBeVisible();
  expect(screen.getByTestId('camera')).toBeOnTheScreen();
});

test('offers manual entry when the camera is denied', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await renderJoinScreen();

  await pressControl('Scan QR code');

  expect(screen.getByText(/Enter the class code below/)).toBeVisible();
  expect(screen.getByLabelText('Class code or link')).toBeVisible();
});

test('opens the settings when the system no longer asks for the camera', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  Camera.requestCameraPermissionsAsync.mockResolvedValueOnce({
    granted: false,
    canAskAgain: false,
  });
  await renderJoinScreen();
  await pressControl('Scan QR code');

  await pressControl('Settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('an invitation link goes straight to the class', async () => {
  const { fakeApi } = await renderJoinScreen({}, { url: '/screen-under-test?token=0a1b' });

  expect(screen.getByText('Nursing year 2')).toBeVisible();
  expect(fakeApi.getRequests(PREVIEW)).toMatchObject([{ body: { token: '0a1b' } }]);
});

test('a second link replaces the code in the field', async () => {
  const refusal = createErrorResponse(404, 'class_not_found', 'Class not found or closed');
  await renderJoinScreen({ [PREVIEW]: refusal }, { url: '/screen-under-test?code=AAAA2345' });

  act(() => router.navigate('/screen-under-test?code=BBBB2345'));
  await flushUpdates();

  expect(screen.getByLabelText('Class code or link')).toHaveDisplayValue('BBBB2345');
});

test('a link with a repeated parameter makes one request', async () => {
  const { fakeApi } = await renderJoinScreen({}, { url: '/screen-under-test?token=0a&token=1b' });

  expect(fakeApi.getRequests(PREVIEW)).toMatchObject([{ body: { token: '0a' } }]);
});

test('a closed class keeps the typed code', async () => {
  await renderJoinScreen({
    [PREVIEW]: createErrorResponse(404, 'class_not_found', 'Class not found or closed'),
  });

  await enterCode('ABCD2345');

  expect(screen.getByText('Class not found or closed')).toBeVisible();
  expect(screen.getByLabelText('Class code or link')).toHaveDisplayValue('ABCD2345');
});

test('says when the class is full', async () => {
  await renderJoinScreen({
    [JOIN]: createErrorResponse(409, 'class_full', 'Class is full — contact your educator'),
  });
  await enterCode('ABCD2345');

  await pressControl('Join class');

  expect(screen.getByText('Class is full — contact your educator')).toBeVisible();
});

test('an unknown code says what to do next', async () => {
  await renderJoinScreen({
    [PREVIEW]: createErrorResponse(404, 'class_not_found', 'Class not found or closed'),
  });

  await enterCode('ABCD2345');

  expect(screen.getByText(/ask your educator to open joining/)).toBeVisible();
});

test('declining the class returns to the typed code', async () => {
  await renderJoinScreen();
  await enterCode('ABCD2345');

  await pressControl('Not my class');

  expect(screen.getByLabelText('Class code or link')).toHaveDisplayValue('ABCD2345');
});

test('the scanner makes room for the keyboard', async () => {
  await renderJoinScreen();

  await act(async () =>
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 400 } }),
  );

  expect(screen.queryByRole('button', { name: 'Scan QR code' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Find class' })).toBeVisible();
});

test('the code of a refused link is in the field', async () => {
  await renderJoinScreen(
    { [PREVIEW]: createErrorResponse(404, 'class_not_found') },
    { url: '/screen-under-test?code=ABCD2345' },
  );

  expect(screen.getByLabelText('Class code or link')).toHaveDisplayValue('ABCD2345');
});
