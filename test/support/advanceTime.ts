import { act } from '@testing-library/react-native';

/** Advances Jest's fake timers, including animation frames, and applies the resulting renders. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(async () => jest.advanceTimersByTime(durationMs));
}

/** Calls `onFrame` `frameCount` times in one second of fake time, with a fraction that ends at 1. */
export async function runFrames(
  frameCount: number,
  onFrame: (fraction: number) => void,
): Promise<void> {
  for (let frameNumber = 1; frameNumber <= frameCount; frameNumber++) {
    await advanceTime(1000 / frameCount);
    act(() => onFrame(frameNumber / frameCount));
  }
}
