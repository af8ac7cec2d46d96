import {useTranslation} from 'react-i18next';

import {BALANCE_TONES, getBalanceStatus} from '@/entities/statement/model/balance';
import type {StatementTotals} from '@/shared/api/generated';
import {useMoneyFormatter} from '@/shared/i18n/moneyFormatter';
import {AmountBanner} from '@/shared/ui/AmountBanner';
import {Card} from '@/shared/ui/Card';
import {Chip} from '@/shared/ui/Chip';
import {Column} from '@/shared/ui/Column';
import {Divider} from '@/shared/ui/Divider';
import {LargeAmount} from '@/shared/ui/LargeAmount';
import {Row} from '@/shared/ui/Row';
import {Text} from '@/shared/ui/Text';
import {ValueRow} from '@/shared/ui/ValueRow';

import type {StatementDay} from '../model/statementRows';
import type {PeriodSelection} from '../model/usePeriodSelection';
import {EarningsChart} from './EarningsChart';

interface TotalsCardProps {
  totals: StatementTotals;
  days: StatementDay[];
  selection: PeriodSelection;
}

/** Each row is signed by its effect on what the courier owes, so the rows add up to the net owed. */
export function TotalsCard({totals, days, selection}: TotalsCardProps) {
  const {t} = useTranslation();
  const {formatAmount, formatWithCurrency} = useMoneyFormatter();
  const {currency, feeTotal, settlementTotal, closingBalance} = totals;
  const {period, isCurrent, selectDay} = selection;
  const openingBalance = closingBalance - totals.netOwed;
  const balanceStatus = getBalanceStatus(closingBalance);

  return (
    <Card>
      <Column accessible>
        <Row>
          <Text variant="caption" color="textSecondary" isFlexible>
            {t('statement.earnings')}
          </Text>
          <Chip label={t('common.orderCount', {count: totals.deliveredCount})} tone="positive" />
        </Row>
        <LargeAmount amount={feeTotal} currency={currency} />
      </Column>
      {period.unit !== 'day' && <EarningsChart days={days} currency={currency} onSelectDay={selectDay} />}
      <Divider />
      <Column gap="sm">
        <ValueRow label={t('statement.cashCollected')} value={formatAmount(totals.cashCollectedTotal, currency)} />
        <ValueRow label={t('statement.paidToStores')} value={formatAmount(totals.storePaidTotal, currency)} />
        <ValueRow label={t('statement.yourEarnings')} value={formatAmount(-feeTotal, currency)} />
        {settlementTotal !== 0 && (
          <ValueRow
            label={t(settlementTotal > 0 ? 'statement.handedIn' : 'statement.paidOut')}
            value={formatAmount(-settlementTotal, currency)}
          />
        )}
        <ValueRow
          label={
            isCurrent && period.unit === 'day' ? t('statement.netOwedToday') : t(`statement.netOwed.${period.unit}`)
          }
          value={formatWithCurrency(totals.netOwed, currency)}
          isEmphasized
        />
        {openingBalance !== 0 && (
          <ValueRow label={t('statement.openingBalance')} value={formatAmount(openingBalance, currency)} />
        )}
      </Column>
      <AmountBanner
        label={t(`balance.${isCurrent ? 'total' : 'past'}.${balanceStatus}`)}
        amount={Math.abs(closingBalance)}
        currency={currency}
        tone={BALANCE_TONES[balanceStatus]}
      />
    </Card>
  );
}
