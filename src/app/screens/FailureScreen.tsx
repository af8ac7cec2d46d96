import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {DEFAULT_PREFERENCES, resolveLanguage} from '@/entities/preferences/model/preferencesStore';
import {createI18n} from '@/shared/i18n/i18n';
import {useServices} from '@/shared/services/services';
import {Button} from '@/shared/ui/Button';
import {Logo} from '@/shared/ui/Logo';
import {Screen, ScreenBody, ScreenFooter, ScreenHeader} from '@/shared/ui/Screen';
import {StatusMessage} from '@/shared/ui/StatusMessage';

import {PresentationProvider} from '../providers/PresentationProvider';
import type {FallbackProps} from '../providers/RecoveryBoundary';

export function FailureScreen({onRetry}: FallbackProps) {
  const {t} = useTranslation();
  const {display} = useServices();
  useEffect(() => display.hideSplashScreen(), [display]);

  return (
    <Screen>
      <ScreenHeader>
        <Logo size={40} />
      </ScreenHeader>
      <ScreenBody>
        <StatusMessage icon={TriangleAlert} tone="warning" title={t('app.failureTitle')} body={t('app.failureBody')} />
      </ScreenBody>
      <ScreenFooter>
        <Button label={t('common.retry')} onPress={onRetry} />
      </ScreenFooter>
    </Screen>
  );
}

/** For a failure before the stored preferences are available. It follows the phone's language and appearance. */
export function StartupFailureScreen({onRetry}: FallbackProps) {
  const {deviceLocale} = useServices();
  const [i18n] = useState(() => createI18n(resolveLanguage(DEFAULT_PREFERENCES, deviceLocale)));

  return (
    <PresentationProvider i18n={i18n} preferences={DEFAULT_PREFERENCES}>
      <FailureScreen onRetry={onRetry} />
    </PresentationProvider>
  );
}
