import {yupResolver} from '@hookform/resolvers/yup';
import {useRef, useState} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {object, string} from 'yup';

import {useSessionStore} from '@/entities/session/model/sessionStore';
import {getRetryAfterSeconds} from '@/shared/api/errors';
import {describeError} from '@/shared/i18n/describeError';
import {useLanguage} from '@/shared/i18n/i18n';
import type {StackRoutes} from '@/shared/navigation/routes';
import {useClock} from '@/shared/time/clock';
import {SECOND_MS} from '@/shared/time/units';

import {CODE_LENGTH, parseCode, RESEND_DELAY_MS} from './signInInput';

export function useCodeForm({phone, resendAt: firstResendAt}: StackRoutes['SignInCode']) {
  const {t} = useTranslation();
  const sessionStore = useSessionStore();
  const clock = useClock();
  const language = useLanguage();
  const [resendAt, setResendAt] = useState(firstResendAt);
  // A code works once, so its token is kept for a retry in case the session fails to start.
  const verification = useRef<{code: string; token: string} | null>(null);

  const schema = object({code: string().defined().length(CODE_LENGTH, t('signIn.incompleteCode'))});
  const form = useForm({resolver: yupResolver(schema), defaultValues: {code: ''}, reValidateMode: 'onSubmit'});
  const {field, fieldState} = useController({control: form.control, name: 'code'});
  const {isSubmitting} = form.formState;

  async function signIn({code}: {code: string}): Promise<void> {
    try {
      if (verification.current?.code !== code) {
        verification.current = {code, token: await sessionStore.verifyCode({phone, code})};
      }
      await sessionStore.startSession(verification.current.token);
    } catch (error) {
      form.setError('code', {message: describeError(error, t)});
    }
  }

  function submitCode(): void {
    if (!isSubmitting) {
      void form.handleSubmit(signIn)();
    }
  }

  function changeCode(text: string): void {
    const code = parseCode(text);
    if (code === field.value) {
      return;
    }
    form.clearErrors();
    field.onChange(code);
    if (code.length === CODE_LENGTH) {
      submitCode();
    }
  }

  function resendCode(): void {
    form.reset();
    setResendAt(clock.getNow() + RESEND_DELAY_MS);
    sessionStore.requestCode({phone, language}).catch((error: unknown) => {
      setResendAt(clock.getNow() + getRetryAfterSeconds(error) * SECOND_MS);
      form.setError('code', {message: describeError(error, t)});
    });
  }

  return {
    code: field.value,
    errorMessage: fieldState.error?.message,
    isSubmitting,
    resendAt,
    changeCode,
    submitCode,
    resendCode,
  };
}
