import CalendarOff from 'lucide-react-native/icons/calendar-off';
import {useTranslation} from 'react-i18next';

import {OfflineBanner} from '@/entities/order/ui/OfflineBanner';
import {EmergencyCard} from '@/features/emergency/ui/EmergencyCard';
import {CancellationList} from '@/features/order/ui/CancellationList';
import {LoadFailure} from '@/shared/ui/LoadFailure';
import {MessageCard} from '@/shared/ui/MessageCard';
import {Screen, ScreenBody} from '@/shared/ui/Screen';
import {Skeleton} from '@/shared/ui/Skeleton';
import {Text} from '@/shared/ui/Text';

import {useHomeScreen} from '../model/useHomeScreen';
import {useNextShiftText} from '../model/useNextShiftText';
import {HomeHeader} from './HomeHeader';
import {ScheduleCard} from './ScheduleCard';
import {StartShiftControl} from './StartShiftControl';
import {WeekCard} from './WeekCard';

export function HomeScreen() {
  const {t} = useTranslation();
  const {isLoaded, shift, nextShift, loadError, pullToRefresh} = useHomeScreen();
  const nextShiftText = useNextShiftText(nextShift);

  return (
    <Screen>
      <HomeHeader />
      {isLoaded && <OfflineBanner topic="savedData" />}
      <ScreenBody pullToRefresh={pullToRefresh}>
        <EmergencyCard />
        <CancellationList />
        {shift && <ScheduleCard shift={shift} />}
        {isLoaded && !shift && (
          <MessageCard icon={CalendarOff} tone="positive" title={t('home.noShift')} body={nextShiftText} />
        )}
        {!isLoaded && !loadError && <Skeleton rowCount={3} />}
        {!isLoaded && loadError && (
          <LoadFailure title={t('home.loadFailed')} error={loadError} onRetry={pullToRefresh.onRefresh} />
        )}
        <StartShiftControl />
        {shift && nextShift && (
          <Text variant="caption" weight="medium" color="textSecondary" align="center">
            {nextShiftText}
          </Text>
        )}
        <WeekCard />
      </ScreenBody>
    </Screen>
  );
}
