import type {LucideIcon} from 'lucide-react-native';

import type {Tone} from '@/shared/theme/colors';
import {TOUCH_TARGET_SIZE} from '@/shared/theme/tokens';

import {IconBadge} from './IconBadge';
import {Touchable} from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  tone?: Tone;
  onPress: () => void;
}

export function IconButton({icon, label, tone, onPress}: IconButtonProps) {
  return (
    <Touchable aria-label={label} onPress={() => onPress()}>
      <IconBadge icon={icon} tone={tone} size={TOUCH_TARGET_SIZE} />
    </Touchable>
  );
}
