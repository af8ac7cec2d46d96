import {StyleSheet} from 'react-native';

import {lightColors} from '@/shared/theme/colors';
import {Column} from '@/shared/ui/Column';
import {Logo} from '@/shared/ui/Logo';

/** Matches the native splash screen. It shows before the stored theme is known. */
export function LaunchScreen() {
  return (
    <Column isFlexible isCentered style={styles.screen}>
      <Logo size={112} />
    </Column>
  );
}

const styles = StyleSheet.create({
  screen: {backgroundColor: lightColors.header},
});
