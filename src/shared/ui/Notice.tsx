import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {useAnnouncement} from '@/shared/lib/useAnnouncement';
import {tones, type Tone} from '@/shared/theme/colors';
import {useColors} from '@/shared/theme/theme';
import {radius, spacing} from '@/shared/theme/tokens';

import {Column} from './Column';
import {Icon} from './Icon';
import {Row} from './Row';
import {Text} from './Text';

interface NoticeProps {
  icon: LucideIcon;
  title: string;
  body: string;
  tone?: Tone;
  actions?: ReactNode;
}

export function Notice({icon, title, body, tone = 'warning', actions}: NoticeProps) {
  const colors = useColors();
  const {background, foreground} = tones[tone];
  useAnnouncement(title);

  return (
    <Row style={[styles.notice, {backgroundColor: colors[background]}]}>
      <Icon icon={icon} size={22} color={foreground} />
      <Column isFlexible>
        <Text weight="semibold" color={foreground}>
          {title}
        </Text>
        <Text variant="caption" color={foreground}>
          {body}
        </Text>
        {actions && (
          <Row gap="xl" isWrapping style={styles.actions}>
            {actions}
          </Row>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {alignItems: 'flex-start', padding: spacing.lg, borderRadius: radius.button},
  actions: {marginBottom: -spacing.md},
});
