import {useTranslation} from 'react-i18next';

import {useSession} from '@/entities/session/model/sessionStore';
import {useToday} from '@/entities/statement/model/useStatement';
import {useTimeFormatter} from '@/shared/i18n/useTimeFormatter';
import {useClockValue} from '@/shared/time/clock';
import {Column} from '@/shared/ui/Column';
import {Logo} from '@/shared/ui/Logo';
import {Row} from '@/shared/ui/Row';
import {ScreenHeader} from '@/shared/ui/Screen';
import {Text} from '@/shared/ui/Text';

function getDayPeriod(now: number) {
  const hour = new Date(now).getHours();
  if (hour >= 4 && hour < 12) {
    return 'morning';
  }
  return hour >= 12 && hour < 17 ? 'afternoon' : 'evening';
}

export function HomeHeader() {
  const {t} = useTranslation();
  const {formatInstant} = useTimeFormatter();
  const today = useToday();
  const dayPeriod = useClockValue(getDayPeriod);
  const [firstName] = useSession().profile.courier.fullName.split(' ');

  return (
    <ScreenHeader>
      <Row>
        <Column isFlexible>
          <Text variant="caption" color="onHeaderMuted">
            {formatInstant(today, 'longDate')}
          </Text>
          <Text role="heading" variant="title" color="onHeader">
            {t(`home.greeting.${dayPeriod}`, {name: firstName})}
          </Text>
        </Column>
        <Logo size={42} />
      </Row>
    </ScreenHeader>
  );
}
