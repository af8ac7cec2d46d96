import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';

import {createThemedStyles} from '@/shared/theme/theme';
import {CONTROL_HEIGHT, radius, spacing} from '@/shared/theme/tokens';

import {Column} from './Column';
import {Icon} from './Icon';
import {Row} from './Row';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface RadioRowProps {
  label: string;
  detail?: string;
  icon?: LucideIcon;
  isSelected: boolean;
  isOutlined?: boolean;
  onSelect: () => void;
}

export function RadioRow({label, detail, icon, isSelected, isOutlined, onSelect}: RadioRowProps) {
  const styles = useStyles();

  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={() => onSelect()}>
      <Row style={[styles.row, isOutlined && styles.outlined, isOutlined && isSelected && styles.selectedOutline]}>
        {icon && <Icon icon={icon} size={22} />}
        <Column isFlexible>
          <Text weight="medium">{label}</Text>
          {detail && (
            <Text variant="caption" color="textSecondary">
              {detail}
            </Text>
          )}
        </Column>
        <View style={[styles.indicator, isSelected && styles.selectedIndicator]} />
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {minHeight: 50, paddingVertical: spacing.sm},
  outlined: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.button,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  selectedOutline: {borderColor: colors.primary, backgroundColor: colors.primaryContainer},
  indicator: {width: 24, height: 24, borderRadius: radius.full, borderWidth: 2, borderColor: colors.textSecondary},
  selectedIndicator: {borderWidth: 7, borderColor: colors.primary, backgroundColor: colors.onPrimary},
}));
