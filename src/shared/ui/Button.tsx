import {StyleSheet} from 'react-native';

import {ButtonSurface, type ButtonSurfaceProps} from './ButtonSurface';
import {Touchable} from './Touchable';

interface ButtonProps extends ButtonSurfaceProps {
  onPress: () => void;
  /** Takes the remaining width of a row. */
  isFlexible?: boolean;
  /** Ignores presses without looking disabled. */
  isLocked?: boolean;
}

export function Button({onPress, isFlexible, isLocked, ...surface}: ButtonProps) {
  return (
    <Touchable
      aria-label={surface.label}
      aria-busy={surface.isLoading}
      disabled={surface.isDisabled || surface.isLoading || isLocked}
      style={[styles.button, isFlexible && styles.flexible]}
      onPress={() => onPress()}>
      <ButtonSurface {...surface} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {minWidth: 96, alignSelf: 'stretch'},
  flexible: {flex: 1},
});
