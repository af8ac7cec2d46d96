import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Smartphone from 'lucide-react-native/icons/smartphone';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useStore} from 'zustand';

import {useSessionStore} from '@/entities/session/model/sessionStore';
import type {ScreenProps} from '@/shared/navigation/routes';
import {Button} from '@/shared/ui/Button';
import {Column} from '@/shared/ui/Column';
import {Notice} from '@/shared/ui/Notice';
import {Text} from '@/shared/ui/Text';
import {TextButton} from '@/shared/ui/TextButton';
import {TextField} from '@/shared/ui/TextField';

import {usePhoneForm} from '../model/usePhoneForm';
import {BrandHeader} from './BrandHeader';
import {FormScreen} from './FormScreen';

export function SignInScreen({navigation}: ScreenProps<'SignIn'>) {
  const {t} = useTranslation();
  const endReason = useStore(useSessionStore(), state => state.endReason);
  const {phoneText, placeholder, errorMessage, isSubmitting, changePhoneText, submitPhone} = usePhoneForm();

  return (
    <FormScreen header={<BrandHeader />}>
      {endReason && (
        <Notice
          icon={CircleAlert}
          tone={endReason === 'account_suspended' ? 'error' : 'warning'}
          title={t(`errors.${endReason}`)}
          body={t(`signIn.sessionEnd.${endReason}`)}
        />
      )}
      <Column gap="xs">
        <Text role="heading" variant="title">
          {t('signIn.title')}
        </Text>
        <Text color="textSecondary">{t('signIn.instructions')}</Text>
      </Column>
      <TextField
        label={t('signIn.phoneLabel')}
        icon={Smartphone}
        value={phoneText}
        placeholder={placeholder}
        errorMessage={errorMessage}
        autoComplete="tel"
        inputMode="tel"
        style={styles.phoneInput}
        onChangeText={changePhoneText}
        onSubmitEditing={submitPhone}
      />
      <Button label={t('signIn.sendCode')} isLoading={isSubmitting} onPress={submitPhone} />
      <Column style={styles.footer}>
        <TextButton label={t('privacy.title')} onPress={() => navigation.navigate('Privacy')} />
      </Column>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  phoneInput: {writingDirection: 'ltr'},
  footer: {marginTop: 'auto'},
});
