import { act } from '@testing-library/react-native';

/** Advances Jest's fake timers, including animation frames, and applies the resulting renders. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(async () => jest.advanceTimersByTime(durationMs));
}
