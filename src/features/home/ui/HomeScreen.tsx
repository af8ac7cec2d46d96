import {useTranslation} from 'react-i18next';

import {OfflineBanner} from '@/entities/order/ui/OfflineBanner';
import {EmergencyCard} from '@/features/emergency/ui/EmergencyCard';
import {CancellationList} from '@/features/order/ui/CancellationList';
import {LoadFailure} from '@/shared/ui/LoadFailure';
import {Screen, ScreenBody} from '@/shared/ui/Screen';
import {Skeleton} from '@/shared/ui/Skeleton';

import {useHomeScreen} from '../model/useHomeScreen';
import {HomeHeader} from './HomeHeader';
import {ScheduleCard} from './ScheduleCard';
import {StartShiftControl} from './StartShiftControl';
import {WeekCard} from './WeekCard';

export function HomeScreen() {
  const {t} = useTranslation();
  const {isLoaded, shift, nextShift, loadError, pullToRefresh} = useHomeScreen();

  return (
    <Screen>
      <HomeHeader />
      {isLoaded && <OfflineBanner topic="savedData" />}
      <ScreenBody pullToRefresh={pullToRefresh}>
        <EmergencyCard />
        <CancellationList />
        {isLoaded && <ScheduleCard shift={shift} nextShift={nextShift} />}
        {!isLoaded && !loadError && <Skeleton rowCount={3} />}
        {!isLoaded && loadError && (
          <LoadFailure title={t('home.loadFailed')} error={loadError} onRetry={pullToRefresh.onRefresh} />
        )}
        <StartShiftControl />
        <WeekCard />
      </ScreenBody>
    </Screen>
  );
}
