import LogOut from 'lucide-react-native/icons/log-out';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/shared/ui/Button';
import {Column} from '@/shared/ui/Column';
import {ConfirmationSheet} from '@/shared/ui/ConfirmationSheet';
import {Text} from '@/shared/ui/Text';

import {useSignOut} from '../model/useSignOut';

export function SignOutButton() {
  const {t} = useTranslation();
  const {isBlocked, hasUnsentWork, isSigningOut, signOut} = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Column gap="sm">
      <Button
        label={t('settings.signOut')}
        icon={LogOut}
        tone="destructive"
        isDisabled={isBlocked}
        isLoading={isSigningOut}
        onPress={() => setIsConfirming(true)}
      />
      {isBlocked && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('errors.shift_in_progress')}
        </Text>
      )}
      {isConfirming && (
        <ConfirmationSheet
          icon={LogOut}
          tone="error"
          title={t('settings.confirmSignOutTitle')}
          body={t(hasUnsentWork ? 'settings.confirmSignOutUnsentBody' : 'settings.confirmSignOutBody')}
          confirmLabel={t('settings.signOut')}
          onConfirm={signOut}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Column>
  );
}
