import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import PackageX from 'lucide-react-native/icons/package-x';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ManualEntry, StatementOrder} from '@/shared/api/generated';
import {isolateText, joinDetails} from '@/shared/i18n/bidi';
import {useMoneyFormatter} from '@/shared/i18n/moneyFormatter';
import {useTimeFormatter} from '@/shared/i18n/useTimeFormatter';
import {createThemedStyles} from '@/shared/theme/theme';
import {radius, spacing} from '@/shared/theme/tokens';
import {Column} from '@/shared/ui/Column';
import {Divider} from '@/shared/ui/Divider';
import {Icon} from '@/shared/ui/Icon';
import {IconBadge} from '@/shared/ui/IconBadge';
import {Row} from '@/shared/ui/Row';
import {Text, type TextProps} from '@/shared/ui/Text';
import {Touchable} from '@/shared/ui/Touchable';

import {isOrderItem, type StatementRow} from '../model/statementRows';
import {ProofImage} from './ProofImage';

const THUMBNAIL_SIZE = 48;

/** The list is virtualized, so each row draws its own slice of the day's card. */
export function StatementRowView({row}: {row: StatementRow}) {
  const styles = useStyles();
  if (row.type === 'day') {
    return <DayHeading dayStart={row.dayStart} deliveredCount={row.deliveredCount} />;
  }

  return (
    <View style={[styles.slice, row.isFirstOfDay && styles.firstSlice, row.isLastOfDay && styles.lastSlice]}>
      {!row.isFirstOfDay && <Divider />}
      {isOrderItem(row.item) ? <OrderRow order={row.item} /> : <ManualEntryRow entry={row.item} />}
    </View>
  );
}

function DayHeading({dayStart, deliveredCount}: {dayStart: number; deliveredCount: number}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatInstant} = useTimeFormatter();

  return (
    <Row isWrapping style={styles.dayHeading}>
      <Text role="heading" variant="caption" weight="medium" color="textSecondary" isFlexible>
        {formatInstant(dayStart, 'longDate')}
      </Text>
      <Text variant="caption" weight="medium" color="textSecondary">
        {t('common.orderCount', {count: deliveredCount})}
      </Text>
    </Row>
  );
}

function OrderRow({order}: {order: StatementOrder}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const {formatInstant} = useTimeFormatter();
  const {formatIncome} = useMoneyFormatter();
  const isCancelled = order.state === 'cancelled';

  return (
    <Touchable onPress={() => navigation.navigate('OrderRecord', {orderId: order.id})}>
      <Row style={styles.item}>
        {isCancelled ? (
          <IconBadge icon={PackageX} size={THUMBNAIL_SIZE} />
        ) : (
          <ProofImage orderId={order.id} size="thumbnail" style={styles.thumbnail} />
        )}
        <ItemText
          title={isolateText(order.storeName)}
          subtitle={formatInstant(order.occurredAt, 'time')}
          value={isCancelled ? t('order.cancellation.title') : formatIncome(order.fee, order.currency)}
          valueColor={isCancelled ? 'textSecondary' : 'onPrimaryContainer'}
        />
        <Icon icon={ChevronRight} color="textSecondary" />
      </Row>
    </Touchable>
  );
}

function ManualEntryRow({entry: {kind, amount, currency, note, occurredAt}}: {entry: ManualEntry}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatInstant} = useTimeFormatter();
  const {formatWithCurrency} = useMoneyFormatter();
  const settlementTitle = t(amount > 0 ? 'statement.handedIn' : 'statement.paidOut');

  return (
    <Row accessible style={styles.item}>
      <IconBadge icon={HandCoins} tone="warning" size={THUMBNAIL_SIZE} />
      <ItemText
        title={kind === 'settlement' ? settlementTitle : t(`statement.corrections.${kind}`)}
        subtitle={joinDetails([formatInstant(occurredAt, 'time'), note])}
        value={formatWithCurrency(kind === 'settlement' ? Math.abs(amount) : amount, currency)}
      />
    </Row>
  );
}

interface ItemTextProps {
  title: string;
  subtitle: string;
  value: string;
  valueColor?: TextProps['color'];
}

function ItemText({title, subtitle, value, valueColor}: ItemTextProps) {
  const styles = useStyles();

  return (
    <Column isFlexible>
      <Row gap="sm" isWrapping>
        <Column style={styles.description}>
          <Text weight="medium">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        </Column>
        <Text weight="medium" color={valueColor}>
          {value}
        </Text>
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  dayHeading: {paddingHorizontal: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.md},
  slice: {
    paddingHorizontal: spacing.lg,
    borderStartWidth: 1,
    borderEndWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  firstSlice: {
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopStartRadius: radius.card,
    borderTopEndRadius: radius.card,
  },
  lastSlice: {
    marginBottom: spacing.md,
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomStartRadius: radius.card,
    borderBottomEndRadius: radius.card,
  },
  item: {paddingVertical: spacing.md},
  // The value moves to its own line when it would leave the description less than this width.
  description: {flexGrow: 1, flexBasis: 130},
  thumbnail: {width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radius.thumbnail},
}));
