import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ImageOff from 'lucide-react-native/icons/image-off';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {useOrderStore} from '@/entities/order/model/orderStore';
import {useOfflineStatus} from '@/shared/api/connectionStore';
import type {Order} from '@/shared/api/generated';
import {useAnnouncement} from '@/shared/lib/useAnnouncement';
import {useInputLock} from '@/shared/lib/useInputLock';
import {Button} from '@/shared/ui/Button';
import {Column} from '@/shared/ui/Column';
import {LargeAmount} from '@/shared/ui/LargeAmount';
import {ProgressBar} from '@/shared/ui/ProgressBar';
import {ScreenBody, ScreenFooter} from '@/shared/ui/Screen';
import {StatusMessage} from '@/shared/ui/StatusMessage';
import {Text} from '@/shared/ui/Text';

import type {ProofStatus} from '../model/useProofScreen';

interface ProofResultProps {
  order: Order;
  status: ProofStatus;
  onRetake: () => void;
  onClose: () => void;
}

export function ProofResult({order, status, onRetake, onClose}: ProofResultProps) {
  const {t} = useTranslation();
  const isLocked = useInputLock(order.id);

  return (
    <>
      <ScreenBody>
        {status === 'pending' && <PendingMessage />}
        {status === 'delivered' && <DeliveredMessage order={order} />}
        {status === 'required' && (
          <StatusMessage
            icon={ImageOff}
            tone="error"
            title={t('order.rejections.photo.title')}
            body={t('order.rejections.photo.body')}
          />
        )}
      </ScreenBody>
      <ScreenFooter isTransparent>
        {status === 'required' ? (
          <Button label={t('proof.capturePhoto')} icon={Camera} onPress={onRetake} />
        ) : (
          <Button label={t('common.backToShift')} isLocked={isLocked} onPress={onClose} />
        )}
      </ScreenFooter>
    </>
  );
}

function PendingMessage() {
  const {t} = useTranslation();
  const {failureCount, uploadPercent} = useStore(useOrderStore().sender);
  const isDeferred = useOfflineStatus() || failureCount > 0;
  const title = t(isDeferred ? 'order.pendingUpload' : 'proof.uploadingTitle');
  useAnnouncement(title);

  if (isDeferred) {
    return <StatusMessage icon={CloudUpload} tone="warning" title={title} body={t('proof.savedBody')} />;
  }
  return (
    <StatusMessage icon={CloudUpload} tone="positive" title={title} body={t('proof.uploadingBody')} isPulsing>
      <ProgressBar percent={uploadPercent} color="primary" trackColor="controlBackground" />
    </StatusMessage>
  );
}

function DeliveredMessage({order}: {order: Order}) {
  const {t} = useTranslation();
  useAnnouncement(t('proof.deliveredTitle'));

  return (
    <StatusMessage icon={Check} tone="positive" title={t('proof.deliveredTitle')}>
      <Column accessible isCentered>
        <Text color="textSecondary">{t('summary.earned')}</Text>
        <LargeAmount amount={order.fee} currency={order.currency} color="onPrimaryContainer" />
      </Column>
    </StatusMessage>
  );
}
