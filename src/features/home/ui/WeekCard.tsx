import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';

import {getBalanceStatus} from '@/entities/statement/model/balance';
import {getPeriod} from '@/entities/statement/model/period';
import {useStatement, useToday} from '@/entities/statement/model/useStatement';
import {useMoneyFormatter} from '@/shared/i18n/moneyFormatter';
import {Card} from '@/shared/ui/Card';
import {Column} from '@/shared/ui/Column';
import {Icon} from '@/shared/ui/Icon';
import {LabeledValue} from '@/shared/ui/LabeledValue';
import {Row} from '@/shared/ui/Row';
import {Touchable} from '@/shared/ui/Touchable';

const UNKNOWN_VALUE = '–';

export function WeekCard() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatWithCurrency} = useMoneyFormatter();
  const {totals} = useStatement(getPeriod('week', useToday()));

  return (
    <Touchable onPress={() => navigation.navigate('Tabs', {screen: 'StatementTab'})}>
      <Card>
        <Row>
          <Column gap="md" isFlexible>
            {!totals && <LabeledValue label={t('home.earnedThisWeek')} value={UNKNOWN_VALUE} />}
            {totals?.map(({currency, feeTotal, closingBalance}) => (
              <Row key={currency} isWrapping>
                <LabeledValue label={t('home.earnedThisWeek')} value={formatWithCurrency(feeTotal, currency)} />
                <LabeledValue
                  label={t(`balance.short.${getBalanceStatus(closingBalance)}`)}
                  value={formatWithCurrency(Math.abs(closingBalance), currency)}
                />
              </Row>
            ))}
          </Column>
          <Icon icon={ChevronRight} color="textSecondary" />
        </Row>
      </Card>
    </Touchable>
  );
}
