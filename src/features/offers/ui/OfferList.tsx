import {FlashList} from '@shopify/flash-list';
import {useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '@/shared/theme/tokens';
import {Column} from '@/shared/ui/Column';
import {FadeView} from '@/shared/ui/FadeView';

import {useOfferList} from '../model/useOfferList';
import {DeclineSheet} from './DeclineSheet';
import {OfferCard} from './OfferCard';

interface OfferListProps {
  /** Cards that scroll above the offers. */
  header: ReactNode;
  renderEmptyState: (isBelowCards: boolean) => ReactElement | null;
}

export function OfferList({header, renderEmptyState}: OfferListProps) {
  const {offers, acceptingOfferId, decliningOffer, acceptOffer, setDecliningOfferId} = useOfferList();
  const [headerHeight, setHeaderHeight] = useState(0);
  const hasCards = headerHeight > 0;

  return (
    <>
      <FlashList
        data={offers}
        keyExtractor={offer => offer.id}
        contentContainerStyle={styles.content}
        maintainVisibleContentPosition={{disabled: true}}
        ListHeaderComponent={
          <Column gap="md" onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}>
            {header}
          </Column>
        }
        ListEmptyComponent={renderEmptyState(hasCards)}
        renderItem={({item: offer, index}) => (
          <View style={(index > 0 || hasCards) && styles.separated}>
            <FadeView key={offer.id}>
              <OfferCard
                offer={offer}
                positionKey={`${index}:${headerHeight}`}
                acceptingOfferId={acceptingOfferId}
                onAccept={acceptOffer}
                onDecline={setDecliningOfferId}
              />
            </FadeView>
          </View>
        )}
      />
      {decliningOffer && <DeclineSheet offer={decliningOffer} onClose={() => setDecliningOfferId(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, padding: spacing.lg},
  separated: {paddingTop: spacing.md},
});
