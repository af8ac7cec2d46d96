import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {useLocationStore} from '@/entities/location/model/locationStore';
import {useOfferStore} from '@/entities/offer/model/offerStore';
import {usePermissionStore} from '@/entities/permission/model/permissionStore';
import {getAutomaticEnd, isPastPlannedEnd} from '@/entities/shift/model/shiftRules';
import type {Shift} from '@/shared/api/generated';
import {useTimeFormatter} from '@/shared/i18n/useTimeFormatter';
import {useServices} from '@/shared/services/services';
import {useClockValue} from '@/shared/time/clock';
import {Notice} from '@/shared/ui/Notice';
import {TextButton} from '@/shared/ui/TextButton';

/** Conditions that can cost the courier offers. They give way while an offer needs the screen. */
export function ShiftNotices({shift}: {shift: Shift}) {
  const hasOffers = useStore(useOfferStore(), state => state.offers.length > 0);
  const isBatteryOptimized = useStore(usePermissionStore(), state => state.isBatteryOptimized);
  const isOvertime = useClockValue(now => isPastPlannedEnd(shift, now));
  const [isBatteryNoticeDismissed, setIsBatteryNoticeDismissed] = useState(false);
  if (hasOffers) {
    return null;
  }

  return (
    <>
      <LocationNotice />
      <NotificationNotice />
      {isBatteryOptimized && !isBatteryNoticeDismissed && (
        <BatteryNotice onDismiss={() => setIsBatteryNoticeDismissed(true)} />
      )}
      {isOvertime && <OvertimeNotice shift={shift} />}
    </>
  );
}

function RecoveryButton({permission}: {permission: 'location' | 'notifications'}) {
  const {t} = useTranslation();
  const permissionStore = usePermissionStore();
  const canPrompt = useStore(permissionStore, state => state[permission] === 'denied');

  return (
    <TextButton
      label={t(canPrompt ? 'permissions.allow' : 'common.openSettings')}
      onPress={() => void permissionStore.recoverPermission(permission)}
    />
  );
}

function LocationNotice() {
  const {t} = useTranslation();
  const {permissions} = useServices();
  const status = useStore(usePermissionStore(), state => state.location);
  const isSignalLost = useStore(useLocationStore(), state => state.isSignalLost);

  if (status !== null && status !== 'granted') {
    return (
      <Notice
        icon={MapPinOff}
        title={t(`permissions.location.${status}.title`)}
        body={t(`permissions.location.${status}.body`)}
        actions={<RecoveryButton permission="location" />}
      />
    );
  }
  if (isSignalLost) {
    return (
      <Notice
        icon={MapPinOff}
        title={t('permissions.signal.title')}
        body={t('permissions.signal.body')}
        actions={
          <TextButton label={t('common.openSettings')} onPress={() => void permissions.openLocationSettings()} />
        }
      />
    );
  }
  return null;
}

function NotificationNotice() {
  const {t} = useTranslation();
  const status = useStore(usePermissionStore(), state => state.notifications);
  if (status === null || status === 'granted') {
    return null;
  }

  return (
    <Notice
      icon={BellOff}
      title={t('permissions.notifications.title')}
      body={t('permissions.notifications.body')}
      actions={<RecoveryButton permission="notifications" />}
    />
  );
}

function BatteryNotice({onDismiss}: {onDismiss: () => void}) {
  const {t} = useTranslation();
  const {backgroundExecution} = useServices();

  return (
    <Notice
      icon={BatteryWarning}
      title={t('permissions.battery.title')}
      body={t('permissions.battery.body')}
      actions={
        <>
          <TextButton label={t('common.openSettings')} onPress={() => void backgroundExecution.openBatterySettings()} />
          <TextButton label={t('permissions.notNow')} onPress={onDismiss} />
        </>
      }
    />
  );
}

function OvertimeNotice({shift}: {shift: Shift}) {
  const {t} = useTranslation();
  const {formatInstant} = useTimeFormatter();
  const time = formatInstant(getAutomaticEnd(shift), 'time');
  return <Notice icon={Clock} title={t('shift.overtimeTitle')} body={t('shift.overtimeBody', {time})} />;
}
