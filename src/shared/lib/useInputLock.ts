import {useEffect, useState} from 'react';

const INPUT_LOCK_MS = 500;

/**
 * Returns true for a short time after `targetKey` changes. A control that has just changed
 * its meaning or position ignores presses, because they were aimed at what was there before.
 */
export function useInputLock(targetKey: string): boolean {
  const [unlockedKey, setUnlockedKey] = useState<string | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setUnlockedKey(targetKey), INPUT_LOCK_MS);
    return () => clearTimeout(timer);
  }, [targetKey]);

  return unlockedKey !== targetKey;
}
