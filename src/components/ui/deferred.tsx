import { type ReactNode, useDeferredValue } from "react";

/** Mounts `children` in a background render, which React splits into short tasks. */
export function Deferred({ children }: { children: ReactNode }) {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
