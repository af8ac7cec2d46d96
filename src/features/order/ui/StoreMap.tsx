import Store from 'lucide-react-native/icons/store';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/shallow';

import {formatKilometers} from '@/entities/location/model/distance';
import {selectPosition, useDistanceKm, useLocationStore} from '@/entities/location/model/locationStore';
import {getStorePosition} from '@/entities/order/model/orderRules';
import type {Order} from '@/shared/api/generated';
import {useServices} from '@/shared/services/services';
import {createThemedStyles, useColors, useTheme} from '@/shared/theme/theme';
import {radius, spacing} from '@/shared/theme/tokens';
import {Chip} from '@/shared/ui/Chip';
import {Circle} from '@/shared/ui/Circle';
import {Icon} from '@/shared/ui/Icon';

export function StoreMap({order}: {order: Order}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const {isDark} = useTheme();
  const {MapView} = useServices();
  const storePosition = getStorePosition(order);
  const courierPosition = useStore(useLocationStore(), useShallow(selectPosition));
  const distanceKm = useDistanceKm(storePosition);
  const distanceText =
    distanceKm === null
      ? t('order.noPosition')
      : t('order.distanceToStore', {distance: formatKilometers(distanceKm, t)});

  return (
    <View style={styles.frame}>
      <View accessible role="img" aria-label={t('order.map')} style={StyleSheet.absoluteFill}>
        <MapView
          storePosition={storePosition}
          courierPosition={courierPosition}
          lineColor={colors.primary}
          isDark={isDark}
          storeMarker={
            <Circle size={44} color="primary" style={styles.marker}>
              <Icon icon={Store} color="onPrimary" />
            </Circle>
          }
          courierMarker={
            <Circle size={40} color="courierMarkerHalo">
              <Circle size={20} color="courierMarker" style={styles.marker} />
            </Circle>
          }
        />
      </View>
      {/* Outside the map view, so that the distance shows when the tiles do not. */}
      <View style={styles.distance}>
        <Chip label={distanceText} tone="card" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    height: 170,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.controlBackground,
    overflow: 'hidden',
  },
  marker: {borderWidth: 3, borderColor: colors.onHeader},
  distance: {position: 'absolute', end: spacing.md, bottom: spacing.md},
}));
