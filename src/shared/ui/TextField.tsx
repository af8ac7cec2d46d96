import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import type {LucideIcon} from 'lucide-react-native';
import {useState} from 'react';
import {TextInput, type TextInputProps} from 'react-native';

import {useLayoutDirection} from '@/shared/i18n/i18n';
import {createThemedStyles, useColors} from '@/shared/theme/theme';
import {CONTROL_HEIGHT, radius, spacing} from '@/shared/theme/tokens';
import {useFont} from '@/shared/theme/useFont';

import {Column} from './Column';
import {FieldError} from './FieldError';
import {Icon} from './Icon';
import {Row} from './Row';
import {Text} from './Text';

interface TextFieldProps extends TextInputProps {
  label: string;
  icon?: LucideIcon;
  errorMessage?: string;
  /** Lets the enclosing sheet move above the keyboard. */
  isInSheet?: boolean;
}

export function TextField({label, icon, errorMessage, isInSheet, style, ...inputProps}: TextFieldProps) {
  const styles = useStyles();
  const colors = useColors();
  const {fontFamily, fontSize} = useFont('heading', inputProps.value ? 'medium' : 'regular');
  const [isFocused, setIsFocused] = useState(false);
  // Unlike Text, an iOS TextInput ignores the layout direction.
  const textAlign = useLayoutDirection() === 'rtl' ? 'right' : 'left';
  const Input = isInSheet ? BottomSheetTextInput : TextInput;

  return (
    <Column gap="sm">
      <Text variant="caption" weight="medium">
        {label}
      </Text>
      <Row style={[styles.field, isFocused && styles.focused, errorMessage !== undefined && styles.invalid]}>
        {icon && <Icon icon={icon} size={22} color="textSecondary" />}
        <Input
          {...inputProps}
          aria-label={label}
          allowFontScaling={false}
          placeholderTextColor={colors.textSecondary}
          style={[styles.input, {fontFamily, fontSize, textAlign}, style]}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
      </Row>
      <FieldError message={errorMessage} />
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {
    paddingHorizontal: spacing.lg,
    borderRadius: radius.button,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: {borderColor: colors.primary},
  invalid: {borderColor: colors.error},
  input: {flex: 1, minWidth: 0, minHeight: CONTROL_HEIGHT, color: colors.text, outlineStyle: 'solid', outlineWidth: 0},
}));
