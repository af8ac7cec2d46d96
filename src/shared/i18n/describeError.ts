import type {TFunction} from 'i18next';

import {getErrorCode, getRetryAfterSeconds, isTransportError} from '@/shared/api/errors';
import {StorageWriteError} from '@/shared/storage/documents';

/** Returns what the courier reads about a failed action. */
export function describeError(error: unknown, t: TFunction): string {
  if (error instanceof StorageWriteError) {
    return t('errors.storageWrite');
  }
  if (isTransportError(error)) {
    return t('errors.unreachable');
  }

  const code = getErrorCode(error);
  switch (code) {
    case 'rate_limited':
      return describeRateLimit(getRetryAfterSeconds(error), t);
    case 'account_suspended':
    case 'courier_not_registered':
    case 'invalid_code':
    case 'offer_unavailable':
    case 'order_already_taken':
    case 'order_in_progress':
    case 'outside_start_window':
    case 'shift_in_progress':
    case 'sms_unavailable':
    case 'unauthenticated':
      return t(`errors.${code}`);
    default:
      return t('errors.unexpected');
  }
}

function describeRateLimit(retryAfterSeconds: number, t: TFunction): string {
  return retryAfterSeconds > 60
    ? t('errors.retryInMinutes', {count: Math.ceil(retryAfterSeconds / 60)})
    : t('errors.retryInSeconds', {count: Math.max(1, retryAfterSeconds)});
}
