import {StyleSheet, View} from 'react-native';

import {Text, type TextProps} from './Text';

interface LabeledValueProps extends Pick<TextProps, 'variant' | 'align'> {
  label: string;
  value: string;
}

export function LabeledValue({label, value, variant = 'heading', align}: LabeledValueProps) {
  return (
    <View accessible style={styles.container}>
      <Text variant="caption" color="textSecondary" align={align}>
        {label}
      </Text>
      <Text variant={variant} align={align}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1, flexShrink: 1},
});
