import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated from 'react-native-reanimated';

import {createThemedStyles} from '@/shared/theme/theme';
import {spacing} from '@/shared/theme/tokens';

import {Card} from './Card';
import {usePulseStyle} from './usePulseStyle';

/** A loading card: a label, a large value and `rowCount` rows. */
export function Skeleton({rowCount}: {rowCount: number}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const pulseStyle = usePulseStyle(true);

  return (
    <Card accessible role="progressbar" aria-label={t('common.loading')}>
      <Animated.View style={[styles.rows, pulseStyle]}>
        <View style={[styles.row, styles.label]} />
        <View style={[styles.row, styles.value]} />
        {Array.from({length: rowCount}, (_, index) => (
          <View key={index} style={styles.row} />
        ))}
      </Animated.View>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  rows: {gap: spacing.md},
  row: {height: 20, borderRadius: spacing.sm, backgroundColor: colors.controlBackground},
  label: {width: '35%'},
  value: {width: '60%', height: 40},
}));
