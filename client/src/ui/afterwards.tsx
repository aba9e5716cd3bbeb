import { type ReactNode, Suspense, useDeferredValue } from 'react';

/** Draws its children, which may be lazy, after what is around them has been shown. */
export function Afterwards({ children }: { children: ReactNode }): ReactNode {
  const isDue = useDeferredValue(true, false);
  return <Suspense>{isDue && children}</Suspense>;
}
