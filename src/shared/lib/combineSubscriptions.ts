import type {Unsubscribe} from '@/shared/services/subscription';

export function combineSubscriptions(...subscriptions: Unsubscribe[]): Unsubscribe {
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
