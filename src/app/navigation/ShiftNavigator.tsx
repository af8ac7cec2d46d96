import {OrderDetailScreen} from '@/features/order/ui/OrderDetailScreen';
import {ProofScreen} from '@/features/proof/ui/ProofScreen';
import {CourierSettingsScreen} from '@/features/settings/ui/CourierSettingsScreen';
import {PrivacyScreen} from '@/features/settings/ui/PrivacyScreen';
import {ShiftScreen} from '@/features/shift/ui/ShiftScreen';
import {OrderRecordScreen} from '@/features/statement/ui/OrderRecordScreen';
import {ProofPhotoScreen} from '@/features/statement/ui/ProofPhotoScreen';
import {StatementScreen} from '@/features/statement/ui/StatementScreen';

import {Stack, StackContainer} from './StackContainer';

export function ShiftNavigator() {
  return (
    <StackContainer initialRouteName="Shift">
      <Stack.Screen name="Shift" component={ShiftScreen} options={{gestureEnabled: false}} />
      <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
      {/* Not a modal: on iOS, dismissing one also dismisses the camera above it, which then never reports a result. */}
      <Stack.Screen
        name="Proof"
        component={ProofScreen}
        options={{animation: 'slide_from_bottom', gestureEnabled: false}}
      />
      <Stack.Group screenOptions={{presentation: 'fullScreenModal', animation: 'slide_from_bottom'}}>
        <Stack.Screen name="Statement">{() => <StatementScreen isModal />}</Stack.Screen>
        <Stack.Screen name="Settings">{() => <CourierSettingsScreen isModal />}</Stack.Screen>
        <Stack.Screen name="OrderRecord" component={OrderRecordScreen} />
        <Stack.Screen name="ProofPhoto" component={ProofPhotoScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Group>
    </StackContainer>
  );
}
