import {StyleSheet, View} from 'react-native';

import type {DirectionViewProps} from '@/shared/services/components';

export function DirectionView({direction, children}: DirectionViewProps) {
  return (
    <View dir={direction} style={styles.container}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
});
