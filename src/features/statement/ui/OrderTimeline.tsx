import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {OrderEvent} from '@/shared/api/generated';
import {useTimeFormatter} from '@/shared/i18n/useTimeFormatter';
import {createThemedStyles} from '@/shared/theme/theme';
import {spacing} from '@/shared/theme/tokens';
import {Card} from '@/shared/ui/Card';
import {Circle} from '@/shared/ui/Circle';
import {Column} from '@/shared/ui/Column';
import {Row} from '@/shared/ui/Row';
import {Text} from '@/shared/ui/Text';

export function OrderTimeline({events}: {events: OrderEvent[]}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatInstant} = useTimeFormatter();

  return (
    <Card>
      <Column gap="lg">
        <View style={styles.connector} />
        {events.map(({toState, occurredAt}) => (
          <Row key={toState} accessible>
            <Circle size={10} color={toState === 'cancelled' ? 'textSecondary' : 'primary'} />
            <Column isFlexible>
              <Text>{t(`record.events.${toState}`)}</Text>
            </Column>
            <Text variant="caption" color="textSecondary">
              {formatInstant(occurredAt, 'time')}
            </Text>
          </Row>
        ))}
      </Column>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  connector: {
    position: 'absolute',
    top: spacing.lg,
    bottom: spacing.lg,
    start: 4,
    width: 2,
    backgroundColor: colors.primaryContainer,
  },
}));
