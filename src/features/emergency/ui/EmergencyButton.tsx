import Siren from 'lucide-react-native/icons/siren';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {CONTROL_HEIGHT, typography} from '@/shared/theme/tokens';
import {Circle} from '@/shared/ui/Circle';
import {ConfirmationSheet} from '@/shared/ui/ConfirmationSheet';
import {HoldControl, useHold} from '@/shared/ui/HoldControl';
import {ProgressRing} from '@/shared/ui/ProgressRing';
import {Text} from '@/shared/ui/Text';

import {useRaiseAlert} from '../model/useRaiseAlert';

const EMERGENCY_HOLD_DURATION_MS = 1_000;

export function EmergencyButton() {
  const {t} = useTranslation();
  const raiseAlert = useRaiseAlert();
  const [isConfirming, setIsConfirming] = useState(false);
  const openConfirmation = () => setIsConfirming(true);
  const hold = useHold({
    testID: 'emergency',
    durationMs: EMERGENCY_HOLD_DURATION_MS,
    onComplete: openConfirmation,
    earlyReleaseHint: t('emergency.hint'),
  });

  return (
    <>
      <HoldControl hold={hold} label={t('emergency.buttonLabel')} onAccessibilityActivate={openConfirmation}>
        <Circle size={CONTROL_HEIGHT} color="error">
          <ProgressRing
            progress={hold.progress}
            size={CONTROL_HEIGHT}
            strokeWidth={5}
            color="accent"
            trackColor="error">
            <Text weight="semibold" color="onError" selectable={false} style={styles.label}>
              {t('emergency.button')}
            </Text>
          </ProgressRing>
        </Circle>
      </HoldControl>
      {isConfirming && (
        <ConfirmationSheet
          icon={Siren}
          tone="error"
          title={t('emergency.confirmTitle')}
          body={t('emergency.confirmBody')}
          confirmLabel={t('emergency.confirm')}
          onConfirm={raiseAlert}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The circle does not grow with the text size.
  label: {fontSize: typography.caption.fontSize},
});
