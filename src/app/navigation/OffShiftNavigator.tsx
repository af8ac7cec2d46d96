import {useStore} from 'zustand';

import {useShiftStore} from '@/entities/shift/model/shiftStore';
import {PrivacyScreen} from '@/features/settings/ui/PrivacyScreen';
import {ShiftSummaryScreen} from '@/features/shift/ui/ShiftSummaryScreen';
import {OrderRecordScreen} from '@/features/statement/ui/OrderRecordScreen';
import {ProofPhotoScreen} from '@/features/statement/ui/ProofPhotoScreen';

import {Stack, StackContainer} from './StackContainer';
import {TabNavigator} from './TabNavigator';

export function OffShiftNavigator() {
  const hasSummary = useStore(useShiftStore(), state => state.completedShift !== null);

  return (
    <StackContainer initialRouteName={hasSummary ? 'ShiftSummary' : 'Tabs'}>
      <Stack.Screen name="Tabs" component={TabNavigator} options={{animation: 'fade'}} />
      <Stack.Screen name="ShiftSummary" component={ShiftSummaryScreen} />
      <Stack.Screen name="OrderRecord" component={OrderRecordScreen} />
      <Stack.Screen name="ProofPhoto" component={ProofPhotoScreen} options={{presentation: 'fullScreenModal'}} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
    </StackContainer>
  );
}
