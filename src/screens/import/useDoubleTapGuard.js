import { useEffect, useState } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 350;

/**
 * True for a moment after a step appears. Its buttons take the position of the step before, so the
 * second tap of a double tap would otherwise skip the preview or undo the import.
 */
export function useDoubleTapGuard() {
  const [isGuarded, setIsGuarded] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsGuarded(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  return isGuarded;
}
