import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {useEffect, useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {interceptBackButton} from '@/shared/lib/backButton';
import {useAnnouncement} from '@/shared/lib/useAnnouncement';
import {createThemedStyles} from '@/shared/theme/theme';
import {MOTION_DURATION_MS, radius, spacing} from '@/shared/theme/tokens';

import {Column} from './Column';
import {Text} from './Text';

const ANIMATION_CONFIG = {duration: MOTION_DURATION_MS};

interface SheetProps {
  title: string;
  subtitle?: string;
  badge?: ReactNode;
  /** Called when the courier swipes down, presses the backdrop or goes back. */
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({title, subtitle, badge, onClose, children}: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  useAnnouncement(title);
  useEffect(() => modalRef.current?.present(), []);
  useEffect(() => interceptBackButton(onClose), [onClose]);

  function handleDismiss(): void {
    // The library also reports a dismissal after an unmount, when another sheet may be open already.
    if (modalRef.current) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      keyboardBlurBehavior="restore"
      topInset={insets.top + spacing.lg}
      onDismiss={handleDismiss}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Column
          role="dialog"
          aria-label={title}
          aria-modal
          gap="md"
          style={[styles.content, {paddingBottom: insets.bottom + spacing.lg}]}
          onAccessibilityEscape={onClose}>
          {badge}
          <Column gap="sm" style={styles.heading}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            {subtitle && <Text color="textSecondary">{subtitle}</Text>}
          </Column>
          {children}
        </Column>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

// The library's default parts carry English accessibility labels, so these three replace them.
function SheetBackdrop(props: BottomSheetBackdropProps) {
  const {t} = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.close')}
      accessibilityHint={t('common.dismiss')}
    />
  );
}

function SheetBackground({style}: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle() {
  return <View style={useStyles().handle} />;
}

const useStyles = createThemedStyles(colors => ({
  background: {borderTopStartRadius: radius.sheet, borderTopEndRadius: radius.sheet, backgroundColor: colors.card},
  handle: {
    width: 40,
    height: 5,
    alignSelf: 'center',
    marginVertical: spacing.md,
    borderRadius: radius.full,
    backgroundColor: colors.outline,
  },
  content: {paddingHorizontal: spacing.lg, paddingTop: spacing.xs},
  heading: {marginBottom: spacing.xs},
}));
