import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet} from 'react-native';

import {CashBanner} from '@/entities/order/ui/CashBanner';
import type {Order} from '@/shared/api/generated';
import {radius, spacing} from '@/shared/theme/tokens';
import {Button} from '@/shared/ui/Button';
import {Column} from '@/shared/ui/Column';
import {Row} from '@/shared/ui/Row';
import {ScreenFooter} from '@/shared/ui/Screen';

interface PhotoReviewProps {
  order: Order;
  uri: string;
  isSaving: boolean;
  onRetake: () => void;
  onConfirm: () => void;
}

export function PhotoReview({order, uri, isSaving, onRetake, onConfirm}: PhotoReviewProps) {
  const {t} = useTranslation();

  return (
    <>
      <Column gap="md" isFlexible style={styles.body}>
        <Image accessible aria-label={t('proof.title')} source={{uri}} style={styles.photo} />
        <CashBanner order={order} field="collectCustomerAmount" tone="positive" />
      </Column>
      <ScreenFooter isTransparent>
        <Row gap="sm">
          <Button label={t('proof.retake')} icon={RotateCcw} tone="neutral" isLocked={isSaving} onPress={onRetake} />
          <Button label={t('proof.confirm')} isFlexible isLoading={isSaving} onPress={onConfirm} />
        </Row>
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  body: {padding: spacing.lg},
  photo: {flex: 1, borderRadius: radius.card},
});
