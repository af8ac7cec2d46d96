import Camera from 'lucide-react-native/icons/camera';
import {useTranslation} from 'react-i18next';

import type {ScreenProps} from '@/shared/navigation/routes';
import {DarkTheme} from '@/shared/theme/DarkTheme';
import {Screen, ScreenHeader} from '@/shared/ui/Screen';
import {StatusMessage} from '@/shared/ui/StatusMessage';
import {TitleBar} from '@/shared/ui/TitleBar';

import {useProofScreen} from '../model/useProofScreen';
import {CameraProblemView} from './CameraProblemView';
import {PhotoReview} from './PhotoReview';
import {ProofResult} from './ProofResult';

export function ProofScreen({route}: ScreenProps<'Proof'>) {
  const {t} = useTranslation();
  const {order} = route.params;
  const {photo, cameraProblem, submittedStatus, isCancelled, isSaving, capturePhoto, confirmDelivery, closeScreen} =
    useProofScreen(order.id);

  function renderContent() {
    if (cameraProblem) {
      return <CameraProblemView problem={cameraProblem} onRetry={capturePhoto} onBack={closeScreen} />;
    }
    if (submittedStatus) {
      return <ProofResult order={order} status={submittedStatus} onRetake={capturePhoto} onClose={closeScreen} />;
    }
    if (photo) {
      return (
        <PhotoReview
          order={order}
          uri={photo.cameraUri}
          isCancelled={isCancelled}
          isSaving={isSaving}
          onRetake={capturePhoto}
          onConfirm={() => confirmDelivery(photo)}
        />
      );
    }
    return <StatusMessage icon={Camera} tone="neutral" title={t('proof.opening')} />;
  }

  return (
    <DarkTheme>
      <Screen>
        <ScreenHeader isTransparent>
          <TitleBar title={t('proof.title')} exit="close" onExit={closeScreen} />
        </ScreenHeader>
        {renderContent()}
      </Screen>
    </DarkTheme>
  );
}
