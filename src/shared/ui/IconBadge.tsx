import type {LucideIcon} from 'lucide-react-native';

import {tones, type Tone} from '@/shared/theme/colors';

import {Circle} from './Circle';
import {Icon} from './Icon';

interface IconBadgeProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconBadge({icon, tone = 'neutral', size = 40}: IconBadgeProps) {
  return (
    <Circle size={size} color={tones[tone].background}>
      <Icon icon={icon} size={Math.max(20, Math.round(size * 0.46))} color={tones[tone].foreground} />
    </Circle>
  );
}
