import {parsePhoneNumberFromString} from 'libphonenumber-js';
import {useTranslation} from 'react-i18next';

import {isolateLeftToRight} from '@/shared/i18n/bidi';
import {useServices} from '@/shared/services/services';
import {useToastStore} from '@/shared/toast/toastStore';

export function formatInternationalPhone(phone: string): string {
  return isolateLeftToRight(parsePhoneNumberFromString(phone)?.formatInternational() ?? phone);
}

/** Both functions take an E.164 number. */
export function usePhone() {
  const {t} = useTranslation();
  const {config, externalLinks} = useServices();
  const {showToast} = useToastStore();

  function formatDialNumber(phone: string): string {
    const number = parsePhoneNumberFromString(phone);
    return number?.country === config.defaultCountry
      ? isolateLeftToRight(number.formatNational())
      : formatInternationalPhone(phone);
  }

  function dialNumber(phone: string): void {
    externalLinks
      .openUrl(`tel:${phone}`)
      .catch(() => showToast(t('errors.dialerUnavailable', {phone: formatDialNumber(phone)})));
  }

  return {formatDialNumber, dialNumber};
}
