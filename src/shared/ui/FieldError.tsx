import CircleAlert from 'lucide-react-native/icons/circle-alert';

import {useAnnouncement} from '@/shared/lib/useAnnouncement';

import {Icon} from './Icon';
import {Row} from './Row';
import {Text} from './Text';

export function FieldError({message}: {message: string | undefined}) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }

  return (
    <Row role="alert" gap="sm">
      <Icon icon={CircleAlert} color="onErrorContainer" />
      <Text weight="medium" color="onErrorContainer" isFlexible>
        {message}
      </Text>
    </Row>
  );
}
