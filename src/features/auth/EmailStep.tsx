import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { Button } from '~/components/Button';
import { ControlledTextField } from '~/components/forms/ControlledTextField';
import { createEmailSchema } from '~/components/forms/emailSchema';
import { PageIntro } from '~/components/layout/PageIntro';
import { ErrorNotice } from '~/components/states/ErrorNotice';
import { useSession } from '~/services/useSession';

type Props = { initialEmail: string; onCodeSent: (email: string) => void };

export function EmailStep({ initialEmail, onCodeSent }: Props) {
  const { t } = useTranslation();
  const { requestCode } = useSession();
  const schema = z.object({ email: createEmailSchema(t) });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: initialEmail },
  });
  const codeRequest = useMutation({
    mutationFn: (email: string) => requestCode(email),
    onSuccess: (_result, email) => onCodeSent(email),
  });
  const submitEmail = handleSubmit(({ email }) => codeRequest.mutate(email));

  return (
    <View className="gap-5">
      <PageIntro
        icon="mail-outline"
        title={t('auth.emailTitle')}
        message={t('auth.emailMessage')}
      />
      <ControlledTextField
        control={control}
        name="email"
        label={t('auth.email')}
        hint={t('auth.emailHint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => submitEmail()}
      />
      <ErrorNotice error={codeRequest.error} />
      <Button
        label={t(codeRequest.isError ? 'common.retry' : 'auth.sendCode')}
        isLoading={codeRequest.isPending}
        onPress={submitEmail}
      />
    </View>
  );
}
