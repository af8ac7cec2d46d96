import {FlashList} from '@shopify/flash-list';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {OfflineBanner} from '@/entities/order/ui/OfflineBanner';
import {useOfflineStatus} from '@/shared/api/connectionStore';
import {spacing} from '@/shared/theme/tokens';
import {Column} from '@/shared/ui/Column';
import {LoadFailure} from '@/shared/ui/LoadFailure';
import {MessageCard} from '@/shared/ui/MessageCard';
import {Notice} from '@/shared/ui/Notice';
import {Screen, ScreenHeader} from '@/shared/ui/Screen';
import {Skeleton} from '@/shared/ui/Skeleton';
import {TitleBar} from '@/shared/ui/TitleBar';

import {useStatementScreen} from '../model/useStatementScreen';
import {PeriodPicker} from './PeriodPicker';
import {StatementRowView} from './StatementRowView';
import {TotalsCard} from './TotalsCard';

export function StatementScreen({isModal}: {isModal?: boolean}) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const isOffline = useOfflineStatus();
  const {selection, totals, days, rows, error, pullToRefresh} = useStatementScreen();

  const summary = (
    <Column gap="md" style={styles.summary}>
      {!totals && !error && <Skeleton rowCount={6} />}
      {!totals && error && (
        <LoadFailure title={t('statement.failedTitle')} error={error} onRetry={pullToRefresh.onRefresh} />
      )}
      {totals && error && !isOffline && (
        <Notice icon={CloudOff} title={t('statement.outdatedTitle')} body={t('statement.outdatedBody')} />
      )}
      {totals?.map(currencyTotals => (
        <TotalsCard key={currencyTotals.currency} totals={currencyTotals} days={days} selection={selection} />
      ))}
      {totals && rows.length === 0 && (
        <MessageCard
          icon={ReceiptText}
          tone="neutral"
          title={t('statement.emptyTitle')}
          body={t('statement.emptyBody')}
        />
      )}
    </Column>
  );

  return (
    <Screen>
      <ScreenHeader>
        <TitleBar title={t('tabs.statement')} exit={isModal ? 'close' : undefined} />
        <PeriodPicker selection={selection} />
      </ScreenHeader>
      {totals && <OfflineBanner topic="savedData" />}
      <FlashList
        key={`${selection.period.unit}:${selection.period.start}`}
        data={rows}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        renderItem={({item}) => <StatementRowView row={item} />}
        contentContainerStyle={[styles.content, isModal && {paddingBottom: insets.bottom + spacing.lg}]}
        maintainVisibleContentPosition={{disabled: true}}
        ListHeaderComponent={summary}
        {...pullToRefresh}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {padding: spacing.lg},
  summary: {marginBottom: spacing.md},
});
