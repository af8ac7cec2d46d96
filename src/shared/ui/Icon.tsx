import type {LucideIcon} from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LogOut from 'lucide-react-native/icons/log-out';
import MoveRight from 'lucide-react-native/icons/move-right';
import {StyleSheet, View} from 'react-native';

import {useLayoutDirection} from '@/shared/i18n/i18n';
import type {ColorName} from '@/shared/theme/colors';
import {useColors} from '@/shared/theme/theme';

const DIRECTIONAL_ICONS = new Set<LucideIcon>([ChevronLeft, ChevronRight, LogOut, MoveRight]);

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
}

export function Icon({icon: Glyph, size = 20, color = 'text'}: IconProps) {
  const colors = useColors();
  const isMirrored = useLayoutDirection() === 'rtl' && DIRECTIONAL_ICONS.has(Glyph);

  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: {transform: [{scaleX: -1}]},
});
