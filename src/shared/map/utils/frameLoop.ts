/**
 * Calls `onFrame` on each animation frame with the time since the previous one, which is 0 on the
 * first. Returns a function that stops the loop; `onFrame` may call it.
 */
export function startFrameLoop(
  onFrame: (frameDurationMs: number) => void,
): () => void {
  let previousTimestampMs: number | undefined;
  let requestId = requestAnimationFrame(handleFrame);

  function handleFrame(timestampMs: number) {
    const frameDurationMs = timestampMs - (previousTimestampMs ?? timestampMs);
    previousTimestampMs = timestampMs;
    requestId = requestAnimationFrame(handleFrame);
    onFrame(frameDurationMs);
  }

  return () => cancelAnimationFrame(requestId);
}
