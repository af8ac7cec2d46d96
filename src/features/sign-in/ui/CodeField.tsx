import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';

import {useLayoutDirection} from '@/shared/i18n/i18n';
import {createThemedStyles} from '@/shared/theme/theme';
import {radius} from '@/shared/theme/tokens';
import {Column} from '@/shared/ui/Column';
import {Row} from '@/shared/ui/Row';
import {Text} from '@/shared/ui/Text';

import {CODE_LENGTH} from '../model/signInInput';

interface CodeFieldProps {
  code: string;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
}

/** One transparent input covers the six cells, so that paste and SMS autofill work. */
export function CodeField({code, isInvalid, onChangeText}: CodeFieldProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const isRightToLeft = useLayoutDirection() === 'rtl';

  return (
    <View>
      <Row aria-hidden gap="sm" style={isRightToLeft && styles.reversed}>
        {Array.from({length: CODE_LENGTH}, (_, index) => (
          <Column
            key={index}
            isFlexible
            isCentered
            style={[styles.cell, index === code.length && styles.activeCell, isInvalid && styles.invalidCell]}>
            <Text variant="title" weight="medium">
              {code[index]}
            </Text>
          </Column>
        ))}
      </Row>
      <TextInput
        aria-label={t('signIn.codeLabel')}
        value={code}
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        inputMode="numeric"
        style={[StyleSheet.absoluteFill, styles.input]}
        onChangeText={onChangeText}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  reversed: {flexDirection: 'row-reverse'},
  cell: {
    height: 60,
    borderRadius: radius.button,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  activeCell: {borderColor: colors.primary},
  invalidCell: {borderColor: colors.error},
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: {opacity: 0.02, color: 'transparent'},
}));
