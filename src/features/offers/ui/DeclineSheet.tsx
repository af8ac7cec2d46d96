import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Motorbike from 'lucide-react-native/icons/motorbike';
import Route from 'lucide-react-native/icons/route';
import {useTranslation} from 'react-i18next';

import {DeclineReason, type Offer} from '@/shared/api/generated';
import {joinDetails} from '@/shared/i18n/bidi';
import {useMoneyFormatter} from '@/shared/i18n/moneyFormatter';
import {Button} from '@/shared/ui/Button';
import {Column} from '@/shared/ui/Column';
import {FieldError} from '@/shared/ui/FieldError';
import {RadioRow} from '@/shared/ui/RadioRow';
import {Row} from '@/shared/ui/Row';
import {Sheet} from '@/shared/ui/Sheet';
import {TextField} from '@/shared/ui/TextField';

import {useDeclineForm} from '../model/useDeclineForm';
import {useOfferDistances} from '../model/useOfferDistances';

const MAX_NOTE_LENGTH = 200;
const REASON_ICONS = {too_far: Route, vehicle_mismatch: Motorbike, other: Ellipsis};

export function DeclineSheet({offer, onClose}: {offer: Offer; onClose: () => void}) {
  const {t} = useTranslation();
  const {formatWithCurrency} = useMoneyFormatter();
  const distances = useOfferDistances(offer);
  const form = useDeclineForm(offer.id);
  const summary = joinDetails([offer.storeName, formatWithCurrency(offer.fee, offer.currency), distances.total]);

  return (
    <Sheet title={t('offers.declineTitle')} subtitle={summary} onClose={onClose}>
      <Column role="radiogroup" aria-label={t('offers.declineTitle')} gap="md">
        {Object.values(DeclineReason).map(reason => (
          <RadioRow
            key={reason}
            icon={REASON_ICONS[reason]}
            label={t(`offers.declineReasons.${reason}`)}
            isSelected={reason === form.selectedReason}
            isOutlined
            onSelect={() => form.selectReason(reason)}
          />
        ))}
      </Column>
      {form.selectedReason === 'other' && (
        <TextField
          label={t('offers.noteLabel')}
          defaultValue={form.note}
          maxLength={MAX_NOTE_LENGTH}
          isInSheet
          onChangeText={form.changeNote}
        />
      )}
      <FieldError message={form.errorMessage} />
      <Row gap="sm">
        <Button label={t('common.back')} tone="neutral" onPress={onClose} />
        <Button
          label={t('offers.confirmDecline')}
          isFlexible
          isLoading={form.isSubmitting}
          onPress={form.submitDecline}
        />
      </Row>
    </Sheet>
  );
}
