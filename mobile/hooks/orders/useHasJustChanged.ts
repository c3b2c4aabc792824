import { useLayoutEffect, useRef, useState } from 'react';

import { TAP_GUARD_MS } from '@/utils/orders/timing';

/** True for `TAP_GUARD_MS` after every change of `value`, including a change back. */
export function useHasJustChanged(value: string | null): boolean {
  const previousValueRef = useRef(value);
  const [hasJustChanged, setHasJustChanged] = useState(false);
  useLayoutEffect(() => {
    if (value === previousValueRef.current) {
      return;
    }
    previousValueRef.current = value;
    setHasJustChanged(true);
    const timer = setTimeout(() => setHasJustChanged(false), TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return hasJustChanged;
}
