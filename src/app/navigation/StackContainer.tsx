import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {DefaultTheme, NavigationContainer, useIsFocused} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo, type PropsWithChildren} from 'react';

import {useLayoutDirection} from '@/shared/i18n/i18n';
import type {StackRoutes} from '@/shared/navigation/routes';
import {useServices} from '@/shared/services/services';
import {useColors} from '@/shared/theme/theme';
import {ToastHost} from '@/shared/toast/ToastHost';

export const Stack = createNativeStackNavigator<StackRoutes>();

/** Signed out, off shift and on shift each have their own container, so that going back never crosses between them. */
export function StackContainer({initialRouteName, children}: PropsWithChildren<{initialRouteName: keyof StackRoutes}>) {
  const {display} = useServices();
  const {background} = useColors();
  const theme = useMemo(() => ({...DefaultTheme, colors: {...DefaultTheme.colors, background}}), [background]);

  return (
    <NavigationContainer
      theme={theme}
      direction={useLayoutDirection()}
      documentTitle={{enabled: false}}
      onReady={() => display.hideSplashScreen()}>
      <Stack.Navigator
        initialRouteName={initialRouteName}
        screenOptions={{headerShown: false, statusBarStyle: 'light'}}
        screenLayout={renderOverlayHost}>
        {children}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function renderOverlayHost({children}: PropsWithChildren) {
  return <OverlayHost>{children}</OverlayHost>;
}

// On iOS a native modal covers everything hosted at the root, so each screen hosts its own sheets and toast.
function OverlayHost({children}: PropsWithChildren) {
  const isFocused = useIsFocused();
  return (
    <>
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      {isFocused && <ToastHost />}
    </>
  );
}
