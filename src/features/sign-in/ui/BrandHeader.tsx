import {useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';

import type {Unsubscribe} from '@/shared/services/subscription';
import {spacing} from '@/shared/theme/tokens';
import {Column} from '@/shared/ui/Column';
import {Logo} from '@/shared/ui/Logo';
import {Row} from '@/shared/ui/Row';
import {Text} from '@/shared/ui/Text';

function subscribeToKeyboard(listener: () => void): Unsubscribe {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
}

/** Collapses to one line while the keyboard is open, which keeps the field and its button in view on a small phone. */
export function BrandHeader() {
  const {t} = useTranslation();
  const isKeyboardOpen = useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());

  if (isKeyboardOpen) {
    return (
      <Row>
        <Logo size={32} />
        <Text variant="title" color="onHeader">
          {t('app.name')}
        </Text>
      </Row>
    );
  }

  return (
    <Column gap="md" style={styles.expanded}>
      <Logo size={64} />
      <Column>
        <Text variant="display" color="onHeader">
          {t('app.name')}
        </Text>
        <Text color="onHeaderMuted">{t('app.tagline')}</Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  expanded: {paddingHorizontal: spacing.sm, paddingTop: spacing.xxl, paddingBottom: spacing.lg},
});
