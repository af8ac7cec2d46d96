import {OfflineBanner} from '@/entities/order/ui/OfflineBanner';
import {EmergencyCard} from '@/features/emergency/ui/EmergencyCard';
import {OfferList} from '@/features/offers/ui/OfferList';
import {CancellationList} from '@/features/order/ui/CancellationList';
import {OrderProgressCard} from '@/features/order/ui/OrderProgressCard';
import {RejectionNotice} from '@/features/order/ui/RejectionNotice';
import {PendingUploadCard} from '@/features/proof/ui/PendingUploadCard';
import {Screen} from '@/shared/ui/Screen';

import {useShiftScreen} from '../model/useShiftScreen';
import {IdleStatus} from './IdleStatus';
import {ShiftControls} from './ShiftControls';
import {ShiftHeader} from './ShiftHeader';
import {ShiftNotices} from './ShiftNotices';

export function ShiftScreen() {
  const {shift, order, pendingProof} = useShiftScreen();
  if (!shift) {
    return null;
  }

  const cards = (
    <>
      <EmergencyCard />
      <CancellationList />
      <RejectionNotice />
      {order && pendingProof && <PendingUploadCard storeName={order.storeName} fileName={pendingProof.fileName} />}
      {order && !pendingProof && <OrderProgressCard order={order} />}
      <ShiftNotices shift={shift} />
    </>
  );

  return (
    <Screen>
      <ShiftHeader shift={shift} />
      <OfflineBanner topic={order ? 'order' : 'offers'} />
      <OfferList
        header={cards}
        renderEmptyState={isBelowCards => (order ? null : <IdleStatus shift={shift} isTextOnly={isBelowCards} />)}
      />
      <ShiftControls shift={shift} />
    </Screen>
  );
}
