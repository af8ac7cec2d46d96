import {impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType} from 'expo-haptics';

import type {HapticEffect, Haptics} from '@/shared/services/device';

const EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  tap: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

export function createHaptics(): Haptics {
  return {
    playEffect(effect) {
      void EFFECTS[effect]();
    },
  };
}
