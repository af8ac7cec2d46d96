import type {ReactNode} from 'react';
import {KeyboardAvoidingView, StyleSheet} from 'react-native';

import {spacing} from '@/shared/theme/tokens';
import {Screen, ScreenBody, ScreenHeader} from '@/shared/ui/Screen';

export function FormScreen({header, children}: {header: ReactNode; children: ReactNode}) {
  return (
    <Screen>
      {/* Android draws edge to edge and no longer resizes the window, so both platforms need the padding. */}
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <ScreenHeader>{header}</ScreenHeader>
        <ScreenBody hasBottomInset style={styles.body}>
          {children}
        </ScreenBody>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
  body: {gap: spacing.lg, padding: spacing.xl},
});
