import { useEffect, useState } from 'react';

/**
 * Follows `value` one frame later. Use it instead of useDeferredValue for a list's data: FlashList
 * mutates its layout while rendering, so its render must not be interruptible.
 */
export function useNextFrameValue<Value>(value: Value, initialValue: Value): Value {
  const [delayedValue, setDelayedValue] = useState(initialValue);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setDelayedValue(value));
    return () => cancelAnimationFrame(frame);
  }, [value]);
  return delayedValue;
}
