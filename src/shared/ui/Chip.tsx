import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet} from 'react-native';

import {tones, type Tone} from '@/shared/theme/colors';
import {useColors} from '@/shared/theme/theme';
import {radius} from '@/shared/theme/tokens';

import {Icon} from './Icon';
import {Row} from './Row';
import {Text} from './Text';

interface ChipProps {
  label: string;
  icon?: LucideIcon;
  tone?: Tone;
}

export function Chip({label, icon, tone = 'neutral'}: ChipProps) {
  const colors = useColors();
  const {background, foreground} = tones[tone];

  return (
    <Row gap="xs" style={[styles.chip, {backgroundColor: colors[background]}]}>
      {icon && <Icon icon={icon} size={16} color={foreground} />}
      <Text variant="caption" weight="medium" color={foreground} isFlexible>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {maxWidth: '100%', minHeight: 30, paddingHorizontal: 10, borderRadius: radius.button},
});
