import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NetworkError } from '~/api/errors';
import { apiLimits } from '~/api/generated/limits';
import { getErrorMessage } from '~/api/getErrorMessage';
import { Button } from '~/components/Button';
import { TextField } from '~/components/forms/TextField';
import { PageIntro } from '~/components/layout/PageIntro';
import { Notice } from '~/components/Notice';
import { ErrorNotice } from '~/components/states/ErrorNotice';
import { normalizeDigits } from '~/lib/numbers';
import { useSession } from '~/services/useSession';

const CODE_LENGTH = apiLimits.signInCodeLength;

type Props = { email: string; onSignedIn: () => void; onChangeEmail: () => void };

export function CodeStep({ email, onSignedIn, onChangeEmail }: Props) {
  const { t } = useTranslation();
  const { requestCode, verifyCode } = useSession();
  const [code, setCode] = useState('');
  const verification = useMutation({
    mutationFn: (enteredCode: string) => verifyCode(email, enteredCode),
    onSuccess: onSignedIn,
  });
  const resend = useMutation({
    mutationFn: () => requestCode(email),
    onSuccess: () => {
      setCode('');
      verification.reset();
    },
  });

  const changeCode = (text: string) => {
    const digits = normalizeDigits(text).replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (digits === code || verification.isPending) return;
    setCode(digits);
    if (digits.length === CODE_LENGTH) verification.mutate(digits);
    else verification.reset();
  };

  return (
    <View className="gap-5">
      <PageIntro
        icon="keypad-outline"
        title={t('auth.codeTitle')}
        message={t('auth.codeMessage', { email })}
      />
      <TextField
        label={t('auth.code')}
        hint={t('auth.codeHint')}
        value={code}
        onChangeText={changeCode}
        error={verification.isError ? getErrorMessage(verification.error, t) : undefined}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={{ fontSize: 26, letterSpacing: 10, textAlign: 'center' }}
      />
      {resend.isSuccess && code === '' && <Notice tone="success" message={t('auth.codeResent')} />}
      <ErrorNotice error={resend.error} />
      <View className="gap-1">
        <Button
          label={t(verification.error instanceof NetworkError ? 'common.retry' : 'common.signIn')}
          isDisabled={code.length < CODE_LENGTH}
          isLoading={verification.isPending}
          onPress={() => verification.mutate(code)}
        />
        <Button
          variant="plain"
          isCompact
          label={t('auth.resendCode')}
          isLoading={resend.isPending}
          onPress={resend.mutate}
        />
        <Button variant="plain" isCompact label={t('auth.changeEmail')} onPress={onChangeEmail} />
      </View>
    </View>
  );
}
