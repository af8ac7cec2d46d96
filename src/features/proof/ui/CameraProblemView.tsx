import CameraOff from 'lucide-react-native/icons/camera-off';
import {useTranslation} from 'react-i18next';

import {useAnnouncement} from '@/shared/lib/useAnnouncement';
import {useServices} from '@/shared/services/services';
import {Button} from '@/shared/ui/Button';
import {ScreenBody, ScreenFooter} from '@/shared/ui/Screen';
import {StatusMessage} from '@/shared/ui/StatusMessage';

import type {CameraProblem} from '../model/useCamera';

interface CameraProblemViewProps {
  problem: CameraProblem;
  onRetry: () => void;
  onBack: () => void;
}

export function CameraProblemView({problem, onRetry, onBack}: CameraProblemViewProps) {
  const {t} = useTranslation();
  const {permissions} = useServices();
  const title = t(`proof.${problem}Title`);
  useAnnouncement(title);

  return (
    <>
      <ScreenBody>
        <StatusMessage icon={CameraOff} tone="warning" title={title} body={t(`proof.${problem}Body`)} />
      </ScreenBody>
      <ScreenFooter isTransparent>
        {problem === 'denied' ? (
          <Button label={t('common.openSettings')} onPress={() => void permissions.openAppSettings()} />
        ) : (
          <Button label={t('common.retry')} onPress={onRetry} />
        )}
        <Button label={t('proof.backToOrder')} tone="neutral" onPress={onBack} />
      </ScreenFooter>
    </>
  );
}
