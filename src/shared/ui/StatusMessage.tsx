import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Animated from 'react-native-reanimated';

import {tones, type Tone} from '@/shared/theme/colors';
import {spacing} from '@/shared/theme/tokens';

import {Circle} from './Circle';
import {Column} from './Column';
import {Icon} from './Icon';
import {Text} from './Text';
import {usePulseStyle} from './usePulseStyle';

interface StatusMessageProps {
  icon: LucideIcon;
  tone: Tone;
  title: ReactNode;
  body?: string;
  isPulsing?: boolean;
  /** Leaves the icon out where other content takes most of the screen. */
  isTextOnly?: boolean;
  children?: ReactNode;
}

/** Fills the free space of a screen that is waiting, empty or failed. */
export function StatusMessage({icon, tone, title, body, isPulsing = false, isTextOnly, children}: StatusMessageProps) {
  return (
    <Column gap="lg" isCentered style={styles.message}>
      {!isTextOnly && <RingedIcon icon={icon} tone={tone} isPulsing={isPulsing} />}
      <Column gap="sm" style={styles.text}>
        <Text variant="title" align="center">
          {title}
        </Text>
        {body && (
          <Text color="textSecondary" align="center">
            {body}
          </Text>
        )}
      </Column>
      {children}
    </Column>
  );
}

function RingedIcon({icon, tone, isPulsing}: {icon: LucideIcon; tone: Tone; isPulsing: boolean}) {
  const {background, foreground} = tones[tone];
  const pulseStyle = usePulseStyle(isPulsing);

  return (
    <Column isCentered>
      <Animated.View style={pulseStyle}>
        <Circle size={168} color={background} style={styles.outerRing} />
      </Animated.View>
      <Circle size={120} color={background} style={styles.innerRing}>
        <Circle size={76} color="card">
          <Icon icon={icon} size={36} color={foreground} />
        </Circle>
      </Circle>
    </Column>
  );
}

const styles = StyleSheet.create({
  message: {flexGrow: 1, paddingHorizontal: spacing.xl, paddingVertical: spacing.sm},
  outerRing: {opacity: 0.5},
  innerRing: {position: 'absolute'},
  text: {alignSelf: 'stretch'},
});
