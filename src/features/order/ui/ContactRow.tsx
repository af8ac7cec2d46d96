import Phone from 'lucide-react-native/icons/phone';
import type {ReactNode} from 'react';

import {isolateText} from '@/shared/i18n/bidi';
import {usePhone} from '@/shared/lib/usePhone';
import {CardHeading} from '@/shared/ui/CardHeading';
import {IconButton} from '@/shared/ui/IconButton';

interface ContactRowProps {
  badge: ReactNode;
  name: string;
  phone: string | null;
  callLabel: string;
}

export function ContactRow({badge, name, phone, callLabel}: ContactRowProps) {
  const {formatDialNumber, dialNumber} = usePhone();

  return (
    <CardHeading
      leading={badge}
      title={isolateText(name)}
      subtitle={phone && formatDialNumber(phone)}
      trailing={phone && <IconButton icon={Phone} label={callLabel} onPress={() => dialNumber(phone)} />}
    />
  );
}
