import {yupResolver} from '@hookform/resolvers/yup';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {object, string} from 'yup';

import {useOfferStore} from '@/entities/offer/model/offerStore';
import {useSession} from '@/entities/session/model/sessionStore';
import {DeclineReason} from '@/shared/api/generated';
import {describeError} from '@/shared/i18n/describeError';

export function useDeclineForm(offerId: string) {
  const {t} = useTranslation();
  const {api} = useSession();
  const offerStore = useOfferStore();

  const schema = object({
    reason: string().oneOf(Object.values(DeclineReason)).required(t('offers.reasonRequired')),
    note: string().trim().defined(),
  });
  const form = useForm({resolver: yupResolver(schema), defaultValues: {note: ''}});
  const {field: reasonField, fieldState} = useController({control: form.control, name: 'reason'});
  const {field: noteField} = useController({control: form.control, name: 'note'});

  async function declineOffer({reason, note}: {reason: DeclineReason; note: string}): Promise<void> {
    try {
      await api.declineOffer(offerId, reason === 'other' && note ? {reason, note} : {reason});
      offerStore.removeOffer(offerId);
    } catch (error) {
      form.setError('reason', {message: describeError(error, t)});
    }
  }

  return {
    selectedReason: reasonField.value,
    note: noteField.value,
    errorMessage: fieldState.error?.message,
    isSubmitting: form.formState.isSubmitting,
    selectReason: reasonField.onChange,
    changeNote: noteField.onChange,
    submitDecline: () => void form.handleSubmit(declineOffer)(),
  };
}
