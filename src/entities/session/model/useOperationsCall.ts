import {usePhone} from '@/shared/lib/usePhone';

import {useSession} from './sessionStore';

/** Returns a function that dials the platform's operations number. */
export function useOperationsCall(): () => void {
  const {operationsPhone} = useSession().profile;
  const {dialNumber} = usePhone();
  return () => dialNumber(operationsPhone);
}
