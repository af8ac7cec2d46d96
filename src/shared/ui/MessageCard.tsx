import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import type {Tone} from '@/shared/theme/colors';
import {spacing} from '@/shared/theme/tokens';

import {Card} from './Card';
import {Column} from './Column';
import {IconBadge} from './IconBadge';
import {Text} from './Text';

interface MessageCardProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  body: string;
  children?: ReactNode;
}

/** Stands where a card of data is empty or failed to load. */
export function MessageCard({icon, tone, title, body, children}: MessageCardProps) {
  return (
    <Card>
      <Column gap="sm" isCentered style={styles.message}>
        <IconBadge icon={icon} tone={tone} size={64} />
        <Text variant="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {body}
        </Text>
      </Column>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  message: {paddingVertical: spacing.md},
});
