import {useNavigation} from '@react-navigation/native';
import PackageX from 'lucide-react-native/icons/package-x';
import Phone from 'lucide-react-native/icons/phone';
import {useTranslation} from 'react-i18next';

import {formatOrderReference} from '@/entities/order/model/formatOrderReference';
import type {Cancellation} from '@/entities/order/model/orderStoreState';
import {useOperationsCall} from '@/entities/session/model/useOperationsCall';
import {EmergencyButton} from '@/features/emergency/ui/EmergencyButton';
import {EmergencyCard} from '@/features/emergency/ui/EmergencyCard';
import {isolateText} from '@/shared/i18n/bidi';
import {Button} from '@/shared/ui/Button';
import {Screen, ScreenBody, ScreenFooter, ScreenHeader} from '@/shared/ui/Screen';
import {StatusMessage} from '@/shared/ui/StatusMessage';
import {TitleBar} from '@/shared/ui/TitleBar';

import {useCancellationText} from '../model/useCancellationText';

export function CancelledOrderView({cancellation}: {cancellation: Cancellation}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const callOperations = useOperationsCall();
  const explanation = useCancellationText(cancellation);
  const {order} = cancellation;

  return (
    <Screen>
      <ScreenHeader>
        <TitleBar
          title={isolateText(order.storeName)}
          subtitle={formatOrderReference(order, t)}
          exit="back"
          action={<EmergencyButton />}
        />
      </ScreenHeader>
      <ScreenBody>
        <EmergencyCard />
        <StatusMessage icon={PackageX} tone="error" title={t('order.cancellation.title')} body={explanation} />
      </ScreenBody>
      <ScreenFooter>
        <Button label={t('common.callOperations')} icon={Phone} tone="neutral" onPress={callOperations} />
        <Button label={t('common.backToShift')} onPress={() => navigation.goBack()} />
      </ScreenFooter>
    </Screen>
  );
}
