import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Power from 'lucide-react-native/icons/power';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';

import {getStartWindowOpening, SHIFT_HOLD_DURATION_MS} from '@/entities/shift/model/shiftRules';
import {useTimeFormatter} from '@/shared/i18n/useTimeFormatter';
import {useColors} from '@/shared/theme/theme';
import {useCompactLayout} from '@/shared/theme/useCompactLayout';
import {Circle} from '@/shared/ui/Circle';
import {Column} from '@/shared/ui/Column';
import {ConfirmationSheet} from '@/shared/ui/ConfirmationSheet';
import {HoldControl, useHold} from '@/shared/ui/HoldControl';
import {Icon} from '@/shared/ui/Icon';
import {ProgressRing} from '@/shared/ui/ProgressRing';
import {Text} from '@/shared/ui/Text';

import {useStartShift} from '../model/useStartShift';

const RING_INSET = 16;

export function StartShiftControl() {
  const {t} = useTranslation();
  const {formatInstant} = useTimeFormatter();
  const {shift, status, locationProblem, startShift, recoverLocation, dismissLocationProblem} = useStartShift();
  const [isConfirming, setIsConfirming] = useState(false);
  const hold = useHold({
    testID: 'start-shift',
    durationMs: SHIFT_HOLD_DURATION_MS,
    isDisabled: status !== 'ready',
    onComplete: startShift,
  });
  const ringSize = useCompactLayout() ? 176 : 196;
  const openingTime = shift && formatInstant(getStartWindowOpening(shift), 'time');

  return (
    <Column gap="sm" isCentered style={styles.control}>
      <HoldControl hold={hold} label={t('home.startShift')} onAccessibilityActivate={() => setIsConfirming(true)}>
        <ProgressRing progress={hold.progress} size={ringSize} strokeWidth={9} color="accent" trackColor="outline">
          <StartButtonFace
            size={ringSize - 2 * RING_INSET}
            isEnabled={status === 'ready'}
            isStarting={status === 'starting'}
          />
        </ProgressRing>
      </HoldControl>
      <Text variant="caption" color="textSecondary" align="center">
        {hold.isHolding ? t('hold.inProgress') : t(`home.startHint.${status}`, {time: openingTime})}
      </Text>
      {isConfirming && (
        <ConfirmationSheet
          icon={Power}
          tone="positive"
          title={t('home.confirmStartTitle')}
          body={t('home.confirmStartBody')}
          confirmLabel={t('home.startShift')}
          onConfirm={startShift}
          onClose={() => setIsConfirming(false)}
        />
      )}
      {locationProblem && (
        <ConfirmationSheet
          icon={MapPinOff}
          tone="warning"
          title={t(`permissions.location.${locationProblem}.title`)}
          body={t(`permissions.location.${locationProblem}.body`)}
          confirmLabel={t(locationProblem === 'denied' ? 'permissions.allow' : 'common.openSettings')}
          cancelLabel={t('permissions.notNow')}
          onConfirm={recoverLocation}
          onClose={dismissLocationProblem}
        />
      )}
    </Column>
  );
}

function StartButtonFace({size, isEnabled, isStarting}: {size: number; isEnabled: boolean; isStarting: boolean}) {
  const {t} = useTranslation();
  const colors = useColors();
  const foreground = isEnabled ? 'onPrimary' : 'textSecondary';
  const labelVariant = useCompactLayout() ? 'body' : 'heading';

  return (
    <Circle aria-hidden size={size} color={isEnabled || isStarting ? 'primary' : 'controlBackground'}>
      {isStarting ? (
        <ActivityIndicator size="large" color={colors.onPrimary} />
      ) : (
        <Column gap="sm" isCentered>
          <Icon icon={Power} size={40} color={foreground} />
          <Text variant={labelVariant} weight="semibold" color={foreground} align="center" selectable={false}>
            {t('home.startShift')}
          </Text>
        </Column>
      )}
    </Circle>
  );
}

const styles = StyleSheet.create({
  control: {flexGrow: 1},
});
