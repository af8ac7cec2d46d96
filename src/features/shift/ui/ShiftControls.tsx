import Coffee from 'lucide-react-native/icons/coffee';
import Play from 'lucide-react-native/icons/play';
import {useTranslation} from 'react-i18next';

import {EmergencyButton} from '@/features/emergency/ui/EmergencyButton';
import type {Shift} from '@/shared/api/generated';
import {Button} from '@/shared/ui/Button';
import {Row} from '@/shared/ui/Row';
import {ScreenFooter} from '@/shared/ui/Screen';
import {Text} from '@/shared/ui/Text';

import {useShiftControls} from '../model/useShiftControls';
import {EndShiftControl} from './EndShiftControl';

export function ShiftControls({shift}: {shift: Shift}) {
  const {t} = useTranslation();
  const {isOnBreak, disabledReason, isTogglingBreak, isEnding, toggleBreak, endShift} = useShiftControls(shift);
  const isDisabled = disabledReason !== null;

  return (
    <ScreenFooter>
      {disabledReason && (
        <Text variant="caption" color="textSecondary" align="center">
          {t(`shift.disabledReason.${disabledReason}`)}
        </Text>
      )}
      <Row gap="sm">
        <Button
          label={t(isOnBreak ? 'shift.resume' : 'shift.takeBreak')}
          icon={isOnBreak ? Play : Coffee}
          tone={isOnBreak ? 'primary' : 'neutral'}
          isCompact
          isDisabled={isDisabled}
          isLoading={isTogglingBreak}
          onPress={toggleBreak}
        />
        <EndShiftControl isDisabled={isDisabled} isEnding={isEnding} onEnd={endShift} />
        <EmergencyButton />
      </Row>
    </ScreenFooter>
  );
}
