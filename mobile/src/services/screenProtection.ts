import type { Adapters } from '@/types/adapters';

/** Enables screen protection and returns the function that releases it. */
export type AcquireScreenProtection = () => () => void;

/** Counts references, so that protection stays on until the last private screen has unmounted. */
export function createScreenProtection(adapters: Adapters): AcquireScreenProtection {
  let referenceCount = 0;

  function setProtected(isProtected: boolean): void {
    adapters.screenProtection.setProtected(isProtected).catch(adapters.crashReporter.reportError);
  }

  return () => {
    referenceCount += 1;
    if (referenceCount === 1) setProtected(true);
    // Deferred, so that replacing one private screen with another leaves no gap.
    return () =>
      queueMicrotask(() => {
        referenceCount -= 1;
        if (referenceCount === 0) setProtected(false);
      });
  };
}
