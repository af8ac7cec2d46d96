import Headset from 'lucide-react-native/icons/headset';
import {useTranslation} from 'react-i18next';

import {formatOrderReference} from '@/entities/order/model/formatOrderReference';
import {getStepIndex, IN_PROGRESS_STATES, isPickedUp, type CurrentOrder} from '@/entities/order/model/orderRules';
import {OfflineBanner} from '@/entities/order/ui/OfflineBanner';
import {StepBar} from '@/entities/order/ui/StepBar';
import {useOperationsCall} from '@/entities/session/model/useOperationsCall';
import {EmergencyButton} from '@/features/emergency/ui/EmergencyButton';
import {EmergencyCard} from '@/features/emergency/ui/EmergencyCard';
import {joinDetails} from '@/shared/i18n/bidi';
import type {ScreenProps} from '@/shared/navigation/routes';
import {useCompactLayout} from '@/shared/theme/useCompactLayout';
import {Card} from '@/shared/ui/Card';
import {LinkRow} from '@/shared/ui/LinkRow';
import {Screen, ScreenBody, ScreenHeader} from '@/shared/ui/Screen';
import {TitleBar} from '@/shared/ui/TitleBar';

import {useOrderDetailScreen} from '../model/useOrderDetailScreen';
import {CancelledOrderView} from './CancelledOrderView';
import {CustomerCard} from './CustomerCard';
import {RejectionNotice} from './RejectionNotice';
import {StepControls} from './StepControls';
import {StoreCard} from './StoreCard';
import {StoreMap} from './StoreMap';

export function OrderDetailScreen({route}: ScreenProps<'OrderDetail'>) {
  const {order, cancellation} = useOrderDetailScreen(route.params.orderId);

  if (cancellation) {
    return <CancelledOrderView cancellation={cancellation} />;
  }
  // After the delivery this screen stays empty beneath the proof screen, which then returns to Shift.
  return order ? <CurrentOrderView order={order} /> : <Screen />;
}

function CurrentOrderView({order}: {order: CurrentOrder}) {
  const {t} = useTranslation();
  const callOperations = useOperationsCall();
  const isCompact = useCompactLayout();
  const stepText = t('order.stepNumber', {number: getStepIndex(order.state) + 1, total: IN_PROGRESS_STATES.length});

  return (
    <Screen>
      <ScreenHeader>
        <TitleBar
          title={t(`order.states.${order.state}`)}
          subtitle={joinDetails([formatOrderReference(order, t), isCompact ? null : stepText])}
          exit="back"
          action={<EmergencyButton />}
        />
        <StepBar state={order.state} isOnHeader />
      </ScreenHeader>
      <OfflineBanner topic="order" />
      <ScreenBody>
        <EmergencyCard />
        <RejectionNotice />
        <StopCards order={order} />
        <Card isList>
          <LinkRow icon={Headset} label={t('order.problem')} onPress={callOperations} />
        </Card>
      </ScreenBody>
      <StepControls order={order} />
    </Screen>
  );
}

/** What the current step needs comes first. */
function StopCards({order}: {order: CurrentOrder}) {
  const map = <StoreMap key="map" order={order} />;
  const store = <StoreCard key="store" order={order} />;
  const customer = <CustomerCard key="customer" order={order} />;

  if (isPickedUp(order)) {
    return [customer, store];
  }
  return order.state === 'at_store' ? [store, map, customer] : [map, store, customer];
}
