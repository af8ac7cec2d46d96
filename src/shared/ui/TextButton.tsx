import {StyleSheet} from 'react-native';

import {TOUCH_TARGET_SIZE} from '@/shared/theme/tokens';

import {Text} from './Text';
import {Touchable} from './Touchable';

interface TextButtonProps {
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
}

export function TextButton({label, isDisabled, onPress}: TextButtonProps) {
  return (
    <Touchable disabled={isDisabled} style={styles.button} onPress={() => onPress()}>
      <Text
        weight={isDisabled ? 'regular' : 'medium'}
        color={isDisabled ? 'textSecondary' : 'onPrimaryContainer'}
        align="center"
        isTabular>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {minHeight: TOUCH_TARGET_SIZE, minWidth: TOUCH_TARGET_SIZE, justifyContent: 'center'},
});
