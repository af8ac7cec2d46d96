import Coffee from 'lucide-react-native/icons/coffee';
import Radar from 'lucide-react-native/icons/radar';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTranslation} from 'react-i18next';

import {useOfflineStatus} from '@/shared/api/connectionStore';
import type {Shift} from '@/shared/api/generated';
import {StatusMessage} from '@/shared/ui/StatusMessage';

import {ElapsedTime} from './ElapsedTime';

/** Shown while the courier has neither an order nor an offer. */
export function IdleStatus({shift, isTextOnly}: {shift: Shift; isTextOnly: boolean}) {
  const {t} = useTranslation();
  const isOffline = useOfflineStatus();
  const openBreak = shift.breaks.find(({endedAt}) => endedAt === null);

  if (openBreak) {
    const timer = <ElapsedTime since={openBreak.startedAt} variant="display" />;
    return (
      <StatusMessage icon={Coffee} tone="warning" title={timer} body={t('shift.breakBody')} isTextOnly={isTextOnly} />
    );
  }
  if (isOffline) {
    return (
      <StatusMessage
        icon={WifiOff}
        tone="neutral"
        title={t('shift.offlineTitle')}
        body={t('shift.offlineBody')}
        isTextOnly={isTextOnly}
      />
    );
  }
  return (
    <StatusMessage
      icon={Radar}
      tone="positive"
      title={t('shift.waitingTitle')}
      body={isTextOnly ? undefined : t('shift.waitingBody')}
      isPulsing
      isTextOnly={isTextOnly}
    />
  );
}
