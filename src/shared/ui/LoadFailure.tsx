import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useTranslation} from 'react-i18next';

import {describeError} from '@/shared/i18n/describeError';
import {useAnnouncement} from '@/shared/lib/useAnnouncement';

import {Button} from './Button';
import {MessageCard} from './MessageCard';

interface LoadFailureProps {
  title: string;
  error: unknown;
  onRetry: () => void;
}

export function LoadFailure({title, error, onRetry}: LoadFailureProps) {
  const {t} = useTranslation();
  useAnnouncement(title);

  return (
    <MessageCard icon={CloudOff} tone="warning" title={title} body={describeError(error, t)}>
      <Button label={t('common.retry')} tone="positive" onPress={onRetry} />
    </MessageCard>
  );
}
