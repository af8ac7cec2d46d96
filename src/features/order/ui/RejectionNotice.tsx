import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {useOrderStore} from '@/entities/order/model/orderStore';
import {Notice} from '@/shared/ui/Notice';

export function RejectionNotice() {
  const {t} = useTranslation();
  const reason = useStore(useOrderStore(), state => state.rejectionReason);

  return (
    reason && (
      <Notice
        icon={CircleAlert}
        tone="error"
        title={t(`order.rejections.${reason}.title`)}
        body={t(`order.rejections.${reason}.body`)}
      />
    )
  );
}
