import {StyleSheet, View} from 'react-native';

import type {DirectionViewProps} from '@/shared/services/components';

/** Both native projects disable automatic mirroring, so this view alone sets the direction, without a reload. */
export function DirectionView({direction, children}: DirectionViewProps) {
  return <View style={[styles.container, {direction}]}>{children}</View>;
}

const styles = StyleSheet.create({
  container: {flex: 1},
});
