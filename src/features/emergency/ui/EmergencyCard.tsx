import Phone from 'lucide-react-native/icons/phone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Siren from 'lucide-react-native/icons/siren';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {
  EMERGENCY_RETRY_INTERVAL_MS,
  selectUnsentAlert,
  useEmergencyStore,
  type RaisedAlert,
} from '@/entities/emergency/model/emergencyStore';
import {useOperationsCall} from '@/entities/session/model/useOperationsCall';
import {useAnnouncement} from '@/shared/lib/useAnnouncement';
import {createThemedStyles} from '@/shared/theme/theme';
import {useClockValue} from '@/shared/time/clock';
import {getSecondsUntil} from '@/shared/time/units';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {CardHeading} from '@/shared/ui/CardHeading';
import {FadeView} from '@/shared/ui/FadeView';
import {IconBadge} from '@/shared/ui/IconBadge';
import {IconButton} from '@/shared/ui/IconButton';

export function EmergencyCard() {
  const {t} = useTranslation();
  const styles = useStyles();
  const callOperations = useOperationsCall();
  const emergencyStore = useEmergencyStore();
  const {alert} = useStore(emergencyStore);
  useAnnouncement(alert ? t(`emergency.statuses.${alert.status}.title`) : undefined);
  if (!alert) {
    return null;
  }

  const isAcknowledged = alert.status === 'acknowledged';
  const isSent = selectUnsentAlert({alert}) === null;
  return (
    <FadeView>
      <Card style={isAcknowledged ? styles.acknowledged : styles.unacknowledged}>
        <CardHeading
          leading={
            <IconBadge
              icon={isAcknowledged ? ShieldCheck : Siren}
              tone={isAcknowledged ? 'positive' : 'error'}
              size={48}
            />
          }
          title={t(`emergency.statuses.${alert.status}.title`)}
          subtitle={<AlertDescription alert={alert} />}
          trailing={isSent && <IconButton icon={X} label={t('common.dismiss')} onPress={emergencyStore.dismissAlert} />}
        />
        <Button
          label={t('common.callOperations')}
          icon={Phone}
          tone={isAcknowledged ? 'positive' : 'danger'}
          onPress={callOperations}
        />
      </Card>
    </FadeView>
  );
}

function AlertDescription({alert}: {alert: RaisedAlert}) {
  const {t} = useTranslation();
  const seconds = useClockValue(now => getSecondsUntil(alert.lastAttemptAt + EMERGENCY_RETRY_INTERVAL_MS, now));
  return alert.status === 'unsent' && seconds > 0
    ? t('emergency.retryIn', {seconds})
    : t(`emergency.statuses.${alert.status}.body`);
}

const useStyles = createThemedStyles(colors => ({
  unacknowledged: {borderWidth: 2, borderColor: colors.error},
  acknowledged: {borderWidth: 2, borderColor: colors.primary},
}));
