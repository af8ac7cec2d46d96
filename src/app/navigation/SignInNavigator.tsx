import {PrivacyScreen} from '@/features/settings/ui/PrivacyScreen';
import {SignInCodeScreen} from '@/features/sign-in/ui/SignInCodeScreen';
import {SignInScreen} from '@/features/sign-in/ui/SignInScreen';

import {Stack, StackContainer} from './StackContainer';

export function SignInNavigator() {
  return (
    <StackContainer initialRouteName="SignIn">
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
    </StackContainer>
  );
}
