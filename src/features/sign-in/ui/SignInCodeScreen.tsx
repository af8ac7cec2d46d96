import {useTranslation} from 'react-i18next';

import {formatTimer} from '@/shared/i18n/useTimeFormatter';
import {formatInternationalPhone} from '@/shared/lib/usePhone';
import type {ScreenProps} from '@/shared/navigation/routes';
import {useClockValue} from '@/shared/time/clock';
import {getSecondsUntil} from '@/shared/time/units';
import {Button} from '@/shared/ui/Button';
import {FieldError} from '@/shared/ui/FieldError';
import {Row} from '@/shared/ui/Row';
import {Text} from '@/shared/ui/Text';
import {TextButton} from '@/shared/ui/TextButton';
import {TitleBar} from '@/shared/ui/TitleBar';

import {useCodeForm} from '../model/useCodeForm';
import {CodeField} from './CodeField';
import {FormScreen} from './FormScreen';

export function SignInCodeScreen({route}: ScreenProps<'SignInCode'>) {
  const {t} = useTranslation();
  const {code, errorMessage, isSubmitting, resendAt, changeCode, submitCode, resendCode} = useCodeForm(route.params);

  return (
    <FormScreen header={<TitleBar title={t('signIn.codeTitle')} exit="back" />}>
      <Row accessible gap="xs" isWrapping>
        <Text color="textSecondary">{t('signIn.codeSentTo')}</Text>
        <Text weight="medium">{formatInternationalPhone(route.params.phone)}</Text>
      </Row>
      <CodeField code={code} isInvalid={errorMessage !== undefined} onChangeText={changeCode} />
      <FieldError message={errorMessage} />
      <Button label={t('signIn.submit')} isLoading={isSubmitting} onPress={submitCode} />
      <ResendButton resendAt={resendAt} onPress={resendCode} />
    </FormScreen>
  );
}

function ResendButton({resendAt, onPress}: {resendAt: number; onPress: () => void}) {
  const {t} = useTranslation();
  const remainingSeconds = useClockValue(now => getSecondsUntil(resendAt, now));
  const label = remainingSeconds > 0 ? t('signIn.resendIn', {time: formatTimer(remainingSeconds)}) : t('signIn.resend');
  return <TextButton label={label} isDisabled={remainingSeconds > 0} onPress={onPress} />;
}
