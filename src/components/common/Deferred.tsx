import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

/** Renders and updates `children` after the rest of the screen, so that input gets a fast reply. */
export function Deferred({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(children, null);
}
