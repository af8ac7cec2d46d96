import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet} from 'react-native';

import {spacing} from '@/shared/theme/tokens';

import {Column} from './Column';
import {Icon} from './Icon';
import {Row} from './Row';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface LinkRowProps {
  icon: LucideIcon;
  label: string;
  value?: string;
  onPress: () => void;
}

export function LinkRow({icon, label, value, onPress}: LinkRowProps) {
  return (
    <Touchable onPress={() => onPress()}>
      <Row style={styles.row}>
        <Icon icon={icon} size={22} color="textSecondary" />
        <Column isFlexible>
          <Row isWrapping>
            <Text weight="medium" isFlexible>
              {label}
            </Text>
            {value && <Text color="textSecondary">{value}</Text>}
          </Row>
        </Column>
        <Icon icon={ChevronRight} color="textSecondary" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: 50, paddingVertical: spacing.sm},
});
