import ImageOff from 'lucide-react-native/icons/image-off';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';

import {useSession} from '@/entities/session/model/sessionStore';
import {useOfflineStatus} from '@/shared/api/connectionStore';
import type {GetProofPhotoSize} from '@/shared/api/generated';
import type {RemoteImageProps} from '@/shared/services/components';
import {useServices} from '@/shared/services/services';
import {createThemedStyles} from '@/shared/theme/theme';
import {Column} from '@/shared/ui/Column';
import {Icon} from '@/shared/ui/Icon';
import {Text} from '@/shared/ui/Text';

interface ProofImageProps {
  orderId: string;
  size: GetProofPhotoSize;
  contentFit?: RemoteImageProps['contentFit'];
  style: StyleProp<ViewStyle>;
}

export function ProofImage({orderId, size, contentFit = 'cover', style}: ProofImageProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {config, RemoteImage} = useServices();
  const {token} = useSession();
  // A failure holds for one attempt: a recycled list row or a change of connection loads again.
  const attemptKey = `${orderId}:${useOfflineStatus()}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string | null>(null);

  return (
    <Column gap="sm" isCentered style={[styles.frame, style]}>
      {failedAttemptKey === attemptKey ? (
        <>
          <Icon icon={ImageOff} size={size === 'full' ? 36 : 20} color="textSecondary" />
          {size === 'full' && <Text color="textSecondary">{t('record.photoUnavailable')}</Text>}
        </>
      ) : (
        <RemoteImage
          url={`${config.apiUrl}/orders/${orderId}/proof?size=${size}`}
          sessionToken={token}
          contentFit={contentFit}
          accessibilityLabel={t('proof.title')}
          style={StyleSheet.absoluteFill}
          onError={() => setFailedAttemptKey(attemptKey)}
        />
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {backgroundColor: colors.controlBackground, overflow: 'hidden'},
}));
