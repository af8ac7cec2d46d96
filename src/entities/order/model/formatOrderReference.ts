import type {TFunction} from 'i18next';

import type {Order} from '@/shared/api/generated';
import {isolateLeftToRight} from '@/shared/i18n/bidi';

export function formatOrderReference({reference}: Order, t: TFunction): string {
  return t('order.reference', {reference: isolateLeftToRight(reference)});
}
