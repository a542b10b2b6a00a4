import { useEffect, useState } from 'react';

/**
 * Follows `value` one frame later. Use it instead of useDeferredValue for a list's data: FlashList
 * mutates its layout while rendering, so its render must not be interruptible.
 */
export function useNextFrameValue<Value>(value: Value, initialValue: Value): Value {
  const [delayedValue, setDelayedValue] = useState(initialValue);
  useEffect(() => {
    // The first callback still belongs to the frame that is about to be drawn.
    let frame = requestAnimationFrame(() => {
      frame = requestAnimationFrame(() => setDelayedValue(value));
    });
    return () => cancelAnimationFrame(frame);
  }, [value]);
  return delayedValue;
}
