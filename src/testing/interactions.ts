import { act, fireEvent, screen } from '@testing-library/react-native';

/** Lets pending promises resolve and their results render. Requires fake timers. */
export async function flushUpdates(): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(0));
}

/** Presses a control and lets the promises that it starts settle. Requires fake timers. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}
