import Route from 'lucide-react-native/icons/route';
import {useTranslation} from 'react-i18next';

import {useOfflineStatus} from '@/shared/api/connectionStore';
import type {Offer} from '@/shared/api/generated';
import {useMoneyFormatter} from '@/shared/i18n/moneyFormatter';
import {useInputLock} from '@/shared/lib/useInputLock';
import {useCompactLayout} from '@/shared/theme/useCompactLayout';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {Chip} from '@/shared/ui/Chip';
import {Column} from '@/shared/ui/Column';
import {Divider} from '@/shared/ui/Divider';
import {LargeAmount} from '@/shared/ui/LargeAmount';
import {Row} from '@/shared/ui/Row';
import {Text} from '@/shared/ui/Text';
import {VehicleChip} from '@/shared/ui/VehicleChip';

import {useOfferDistances} from '../model/useOfferDistances';
import {OfferCountdown} from './OfferCountdown';
import {OfferRoute} from './OfferRoute';

interface OfferCardProps {
  offer: Offer;
  /** Changes whenever the card moves on screen. */
  positionKey: string;
  acceptingOfferId: string | null;
  onAccept: (offerId: string) => void;
  onDecline: (offerId: string) => void;
}

export function OfferCard({offer, positionKey, acceptingOfferId, onAccept, onDecline}: OfferCardProps) {
  const {t} = useTranslation();
  const isOffline = useOfflineStatus();
  const isCompact = useCompactLayout();
  // The offline banner moves the whole list when it comes or goes.
  const isLocked = useInputLock(`${positionKey}:${isOffline}`) || acceptingOfferId !== null;

  const buttons = (
    <Row gap="sm">
      <Button
        label={t('offers.decline')}
        tone="neutral"
        isDisabled={isOffline}
        isLocked={isLocked}
        onPress={() => onDecline(offer.id)}
      />
      <Button
        label={t('offers.accept')}
        isFlexible
        isDisabled={isOffline}
        isLoading={acceptingOfferId === offer.id}
        isLocked={isLocked}
        onPress={() => onAccept(offer.id)}
      />
    </Row>
  );

  // A short screen cannot show the whole card, and accepting must not need a scroll.
  return (
    <Card>
      <OfferTerms offer={offer} />
      {isCompact ? buttons : <Divider />}
      <OfferRoute offer={offer} />
      {!isCompact && buttons}
    </Card>
  );
}

function OfferTerms({offer}: {offer: Offer}) {
  const {t} = useTranslation();
  const {formatAmount} = useMoneyFormatter();
  const {total} = useOfferDistances(offer);

  return (
    <>
      <Row>
        <Column accessible isFlexible>
          <Text variant="caption" color="textSecondary">
            {t('order.fee')}
          </Text>
          <LargeAmount amount={offer.fee} currency={offer.currency} />
        </Column>
        <OfferCountdown expiresAt={offer.expiresAt} />
      </Row>
      <Row gap="xs" isWrapping>
        {total && <Chip icon={Route} label={total} />}
        <VehicleChip vehicle={offer.transportMode} />
        {offer.payStoreAmount > 0 ? (
          <Chip label={t('offers.pay', {amount: formatAmount(offer.payStoreAmount, offer.currency)})} tone="warning" />
        ) : (
          <Chip label={t('order.nothingToPay')} />
        )}
      </Row>
    </>
  );
}
