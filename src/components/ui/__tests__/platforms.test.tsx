import { act, fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler, DeviceEventEmitter, Modal, Platform } from 'react-native';

import { renderScreen } from '@/src/testing/renderScreen';

import { ConfirmDialog, KeyboardAvoider, Sheet, showToast, StackScreen, Text } from '..';

const isAndroid = Platform.OS === 'android';

function emitKeyboardEvents(eventNames, screenY) {
  return act(async () => {
    eventNames.forEach((name) => DeviceEventEmitter.emit(name, { endCoordinates: { screenY } }));
  });
}

function renderSheet(children) {
  return renderScreen(
    <Sheet visible title="Class settings" onClose={jest.fn()}>
      {children}
    </Sheet>,
  );
}

test('the keyboard leaves no padding after it closes', async () => {
  await renderScreen(<KeyboardAvoider testID="form" />);
  const layout = { x: 0, y: 0, width: 400, height: 900 };
  fireEvent(screen.getByTestId('form'), 'layout', { persist: jest.fn(), nativeEvent: { layout } });

  await emitKeyboardEvents(['keyboardWillShow', 'keyboardDidShow'], 600);
  expect(screen.getByTestId('form')).toHaveStyle({ paddingBottom: 300 });
  // Android reports the window's height without its system bars.
  await emitKeyboardEvents(['keyboardWillHide', 'keyboardDidHide'], 828);

  expect(screen.getByTestId('form')).toHaveStyle({ paddingBottom: 0 });
});

test('a dialog in a sheet is a second native modal only on Android', async () => {
  await renderSheet(
    <ConfirmDialog
      visible
      title="Archive?"
      message="Results are kept."
      confirmLabel="Archive"
      onConfirm={jest.fn()}
      onCancel={jest.fn()}
    />,
  );

  expect(screen.getByRole('button', { name: 'Archive' })).toBeVisible();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(isAndroid ? 2 : 1);
});

test('a toast is repeated in the window of an open sheet on Android', async () => {
  await renderSheet(<Text>Name</Text>);

  act(() => showToast('Not saved', 'error'));

  const toasts = screen.getAllByText('Not saved', { includeHiddenElements: true });
  expect(toasts).toHaveLength(isAndroid ? 2 : 1);
});

test("Android Back calls a screen's onBack", async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onBack = jest.fn();
  await renderScreen(
    <StackScreen title="Assessment" onBack={onBack}>
      <Text>Question</Text>
    </StackScreen>,
  );

  // Android calls the newest listener first, and stops at the first that returns true.
  act(() => void addEventListener.mock.calls.findLast(([, listener]) => listener()));

  expect(onBack).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});
