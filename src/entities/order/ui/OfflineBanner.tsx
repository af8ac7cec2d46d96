import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {useOfflineStatus} from '@/shared/api/connectionStore';
import {useAnnouncement} from '@/shared/lib/useAnnouncement';
import {createThemedStyles} from '@/shared/theme/theme';
import {spacing} from '@/shared/theme/tokens';
import {Icon} from '@/shared/ui/Icon';
import {Row} from '@/shared/ui/Row';
import {Text} from '@/shared/ui/Text';

import {useOrderStore} from '../model/orderStore';

interface OfflineBannerProps {
  /** What being offline means on this screen. Unsent steps take precedence. */
  topic: 'savedData' | 'offers' | 'order';
}

function useBannerMessage(topic: OfflineBannerProps['topic']): string | undefined {
  const {t} = useTranslation();
  const orderStore = useOrderStore();
  const isOffline = useOfflineStatus();
  const count = useStore(orderStore, state => state.outbox.length);
  const hasFailed = useStore(orderStore.sender, state => state.failureCount > 0);

  if (isOffline) {
    return count > 0 ? t('offline.pendingSteps', {count}) : t(`offline.${topic}`);
  }
  return count > 0 && hasFailed ? t('offline.delayedSteps', {count}) : undefined;
}

export function OfflineBanner({topic}: OfflineBannerProps) {
  const styles = useStyles();
  const isOffline = useOfflineStatus();
  const message = useBannerMessage(topic);
  useAnnouncement(message);
  if (!message) {
    return null;
  }

  return (
    <Row role="status" gap="sm" style={styles.banner}>
      <Icon icon={isOffline ? WifiOff : CloudUpload} size={18} color="onWarningContainer" />
      <Text variant="caption" weight="medium" color="onWarningContainer" isFlexible>
        {message}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    minHeight: 40,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.warningContainer,
  },
}));
