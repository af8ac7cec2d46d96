import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useEffect} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';

import {useAnnouncement} from '@/shared/lib/useAnnouncement';
import {createThemedStyles} from '@/shared/theme/theme';
import {radius, spacing} from '@/shared/theme/tokens';
import {FadeView} from '@/shared/ui/FadeView';
import {Icon} from '@/shared/ui/Icon';
import {Row} from '@/shared/ui/Row';
import {Text} from '@/shared/ui/Text';

import {useToastStore} from './toastStore';

const TOAST_DURATION_MS = 5_000;
const FOOTER_CLEARANCE = 92;

export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toastStore = useToastStore();
  const toast = useStore(toastStore, state => state.toast);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) {
      return;
    }
    const timer = setTimeout(toastStore.hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, toastStore]);

  return (
    <View style={[styles.host, {bottom: insets.bottom + FOOTER_CLEARANCE}]}>
      {toast && (
        <FadeView>
          <Row role="alert" style={styles.toast}>
            <Icon icon={CircleAlert} color="background" />
            <Text weight="medium" color="background" isFlexible>
              {toast.message}
            </Text>
          </Row>
        </FadeView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  host: {position: 'absolute', start: spacing.lg, end: spacing.lg, pointerEvents: 'none'},
  toast: {padding: spacing.lg, borderRadius: radius.button, backgroundColor: colors.text},
}));
