// False for a component's first frame, so that costly parts which nobody can see
// or touch yet do not hold up the screen's opening.

import { startTransition, useEffect, useState } from 'react';

export function useHasPainted(): boolean {
  const [hasPainted, setHasPainted] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() =>
      startTransition(() => setHasPainted(true))
    );
    return () => cancelAnimationFrame(frame);
  }, []);
  return hasPainted;
}
