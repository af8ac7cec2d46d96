import PackageX from 'lucide-react-native/icons/package-x';
import Phone from 'lucide-react-native/icons/phone';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {useOrderStore} from '@/entities/order/model/orderStore';
import type {Cancellation} from '@/entities/order/model/orderStoreState';
import {useOperationsCall} from '@/entities/session/model/useOperationsCall';
import {joinDetails} from '@/shared/i18n/bidi';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {CardHeading} from '@/shared/ui/CardHeading';
import {FadeView} from '@/shared/ui/FadeView';
import {IconBadge} from '@/shared/ui/IconBadge';
import {IconButton} from '@/shared/ui/IconButton';
import {Text} from '@/shared/ui/Text';

import {useCancellationText} from '../model/useCancellationText';

export function CancellationList() {
  const cancellations = useStore(useOrderStore(), state => state.cancellations);
  return cancellations.map(cancellation => (
    <FadeView key={cancellation.order.id}>
      <CancellationCard cancellation={cancellation} />
    </FadeView>
  ));
}

function CancellationCard({cancellation}: {cancellation: Cancellation}) {
  const {t} = useTranslation();
  const {dismissCancellation} = useOrderStore();
  const callOperations = useOperationsCall();
  const explanation = useCancellationText(cancellation);
  const {id, storeName, reference} = cancellation.order;

  return (
    <Card>
      <CardHeading
        leading={<IconBadge icon={PackageX} tone="error" size={48} />}
        title={t('order.cancellation.title')}
        subtitle={joinDetails([storeName, reference])}
        trailing={<IconButton icon={X} label={t('common.dismiss')} onPress={() => dismissCancellation(id)} />}
      />
      <Text>{explanation}</Text>
      <Button label={t('common.callOperations')} icon={Phone} tone="neutral" onPress={callOperations} />
    </Card>
  );
}
