import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Column} from './Column';
import {IconButton} from './IconButton';
import {Row} from './Row';
import {Text} from './Text';

const EXIT_ICONS = {back: ChevronLeft, close: X};

interface TitleBarProps {
  title: string;
  subtitle?: string;
  exit?: keyof typeof EXIT_ICONS;
  action?: ReactNode;
  /** Replaces going back one screen. */
  onExit?: () => void;
}

export function TitleBar({title, subtitle, exit, action, onExit}: TitleBarProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <Row>
      {exit && (
        <IconButton
          icon={EXIT_ICONS[exit]}
          label={t(`common.${exit}`)}
          tone="header"
          onPress={onExit ?? (() => navigation.goBack())}
        />
      )}
      <Column isFlexible>
        <Text role="heading" variant={subtitle ? 'heading' : 'title'} color="onHeader">
          {title}
        </Text>
        {subtitle && (
          <Text variant="caption" color="onHeaderMuted">
            {subtitle}
          </Text>
        )}
      </Column>
      {action}
    </Row>
  );
}
