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

const FRAME_DURATION_MS = 16;
const FLUSHED_FRAME_COUNT = 4;

/** Renders queries that depend on one another. Redux Toolkit delivers each result a frame later. */
export async function flushFrames(): Promise<void> {
  for (let frameIndex = 0; frameIndex < FLUSHED_FRAME_COUNT; frameIndex++) {
    await act(async () => jest.advanceTimersByTime(FRAME_DURATION_MS));
  }
}
