import MapPin from 'lucide-react-native/icons/map-pin';
import Store from 'lucide-react-native/icons/store';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Offer} from '@/shared/api/generated';
import {isolateText} from '@/shared/i18n/bidi';
import {createThemedStyles} from '@/shared/theme/theme';
import {spacing} from '@/shared/theme/tokens';
import {CardHeading} from '@/shared/ui/CardHeading';
import {Column} from '@/shared/ui/Column';
import {IconBadge} from '@/shared/ui/IconBadge';
import {Row} from '@/shared/ui/Row';
import {Text} from '@/shared/ui/Text';

import {useOfferDistances} from '../model/useOfferDistances';

const BADGE_SIZE = 36;

export function OfferRoute({offer}: {offer: Offer}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {toStore, toCustomer} = useOfferDistances(offer);

  return (
    <Column gap="md">
      <CardHeading
        leading={
          <Column isCentered style={styles.storeStop}>
            <View style={styles.connector} />
            <IconBadge icon={Store} tone="positive" size={BADGE_SIZE} />
          </Column>
        }
        title={isolateText(offer.storeName)}
        subtitle={offer.zoneName}
        trailing={
          <Text weight="medium" color={toStore ? 'text' : 'textSecondary'}>
            {toStore ?? t('offers.locating')}
          </Text>
        }
      />
      <Row accessible>
        <IconBadge icon={MapPin} size={BADGE_SIZE} />
        <Column isFlexible>
          <Text color="textSecondary">{t('offers.storeToCustomer')}</Text>
        </Column>
        <Text weight="medium">{toCustomer}</Text>
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  storeStop: {alignSelf: 'stretch'},
  connector: {position: 'absolute', top: '50%', bottom: -spacing.xl, width: 2, backgroundColor: colors.outline},
}));
