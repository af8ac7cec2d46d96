import PackageX from 'lucide-react-native/icons/package-x';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet} from 'react-native';

import {CashBanner} from '@/entities/order/ui/CashBanner';
import type {Order} from '@/shared/api/generated';
import {radius, spacing} from '@/shared/theme/tokens';
import {Button} from '@/shared/ui/Button';
import {Column} from '@/shared/ui/Column';
import {Notice} from '@/shared/ui/Notice';
import {Row} from '@/shared/ui/Row';
import {ScreenFooter} from '@/shared/ui/Screen';

interface PhotoReviewProps {
  order: Order;
  uri: string;
  isCancelled: boolean;
  isSaving: boolean;
  onRetake: () => void;
  onConfirm: () => void;
}

export function PhotoReview({order, uri, isCancelled, isSaving, onRetake, onConfirm}: PhotoReviewProps) {
  const {t} = useTranslation();

  return (
    <>
      <Column gap="md" isFlexible style={styles.body}>
        <Image accessible aria-label={t('proof.title')} source={{uri}} style={styles.photo} />
        {isCancelled ? (
          <Notice icon={PackageX} tone="error" title={t('proof.cancelledTitle')} body={t('proof.cancelledBody')} />
        ) : (
          <CashBanner order={order} field="collectCustomerAmount" tone="positive" />
        )}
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
