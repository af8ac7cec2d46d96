import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {Order} from '@/shared/api/generated';

export type TabRoutes = {
  HomeTab: undefined;
  StatementTab: undefined;
  SettingsTab: undefined;
};

export type StackRoutes = {
  SignIn: undefined;
  SignInCode: {phone: string; resendAt: number};
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Shift: undefined;
  ShiftSummary: undefined;
  OrderDetail: {orderId: string};
  Proof: {order: Order};
  Statement: undefined;
  OrderRecord: {orderId: string};
  ProofPhoto: {orderId: string};
  Settings: undefined;
  Privacy: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- useNavigation reads its routes from this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends StackRoutes {}
  }
}
