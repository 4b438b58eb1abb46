import { act, fireEvent, screen } from '@testing-library/react-native';

const FRAME_DURATION_MS = 16;
/** Redux Toolkit delivers query results in the next frame, and they may start further requests. */
const FLUSHED_FRAME_COUNT = 4;

/** Lets pending promises resolve and their results render. Requires fake timers. */
export async function flushUpdates(): Promise<void> {
  for (let frameIndex = 0; frameIndex < FLUSHED_FRAME_COUNT; frameIndex++) {
    await act(async () => jest.advanceTimersByTime(FRAME_DURATION_MS));
  }
}

/** Presses a control and flushes the updates that it starts. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}
