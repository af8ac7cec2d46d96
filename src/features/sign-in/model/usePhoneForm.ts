import {yupResolver} from '@hookform/resolvers/yup';
import {useNavigation} from '@react-navigation/native';
import {useRef} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {object, string} from 'yup';

import {useSessionStore} from '@/entities/session/model/sessionStore';
import {isolateLeftToRight} from '@/shared/i18n/bidi';
import {describeError} from '@/shared/i18n/describeError';
import {useLanguage} from '@/shared/i18n/i18n';
import type {StackRoutes} from '@/shared/navigation/routes';
import {useServices} from '@/shared/services/services';
import {useClock} from '@/shared/time/clock';

import {getPhonePattern, parsePhone, RESEND_DELAY_MS} from './signInInput';

export function usePhoneForm() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const sessionStore = useSessionStore();
  const clock = useClock();
  const language = useLanguage();
  const {defaultCountry} = useServices().config;
  const latestRequest = useRef<StackRoutes['SignInCode'] | null>(null);

  const schema = object({
    phone: string()
      .transform((text: string) => parsePhone(text, defaultCountry))
      .required(t('signIn.invalidPhone')),
  });
  const form = useForm({resolver: yupResolver(schema), defaultValues: {phone: ''}, reValidateMode: 'onSubmit'});
  const {field, fieldState} = useController({control: form.control, name: 'phone'});

  async function requestCode({phone}: {phone: string}): Promise<void> {
    try {
      // A courier who went back by mistake returns to the code that is already on its way.
      if (latestRequest.current?.phone !== phone || clock.getNow() >= latestRequest.current.resendAt) {
        await sessionStore.requestCode({phone, language});
        latestRequest.current = {phone, resendAt: clock.getNow() + RESEND_DELAY_MS};
      }
      navigation.navigate('SignInCode', latestRequest.current);
    } catch (error) {
      form.setError('phone', {message: describeError(error, t)});
    }
  }

  function changePhoneText(text: string): void {
    form.clearErrors();
    field.onChange(text);
  }

  return {
    phoneText: field.value,
    placeholder: isolateLeftToRight(getPhonePattern(defaultCountry)),
    errorMessage: fieldState.error?.message,
    isSubmitting: form.formState.isSubmitting,
    changePhoneText,
    submitPhone: () => void form.handleSubmit(requestCode)(),
  };
}
