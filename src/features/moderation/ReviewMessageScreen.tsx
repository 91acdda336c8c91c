import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { fieldLimits } from '~/api/generated/limits';
import { Button } from '~/components/Button';
import { ControlledTextField } from '~/components/forms/ControlledTextField';
import { IconTile } from '~/components/IconTile';
import { BottomBar } from '~/components/layout/BottomBar';
import { Screen } from '~/components/layout/Screen';
import { ScrollContent } from '~/components/layout/ScrollContent';
import { ErrorNotice } from '~/components/states/ErrorNotice';
import { Text } from '~/components/Text';
import { useFormExit } from '~/hooks/useFormExit';

import { useReviewDecision } from './useReviewDecision';

type Props = StaticScreenProps<{
  reviewId: string;
  recordTitle: string;
  action: 'hide' | 'request_edit';
}>;

/** Asks a curator for the message that a hide or an edit request sends to the owner. */
export function ReviewMessageScreen({ route }: Props) {
  const { reviewId, recordTitle, action } = route.params;
  const { t } = useTranslation();
  const decision = useReviewDecision(reviewId);
  const schema = z.object({ message: z.string().trim().min(1, t('moderation.message.required')) });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { message: '' },
  });
  useFormExit({ hasUnsavedChanges: formState.isDirty, isSaved: decision.isSuccess });
  const icon = action === 'hide' ? 'eye-off-outline' : 'chatbubble-ellipses-outline';

  return (
    <Screen title={t(`moderation.actions.${action}`)}>
      <ScrollContent className="gap-5 p-4">
        <View className="flex-row gap-3">
          <IconTile icon={icon} tone={action === 'hide' ? 'danger' : 'info'} size={52} />
          <View className="flex-1">
            <Text role="heading" variant="heading">
              {recordTitle}
            </Text>
            <Text variant="small" tone="secondary">
              {t(`moderation.message.${action}`)}
            </Text>
          </View>
        </View>
        <ControlledTextField
          autoFocus
          multiline
          control={control}
          name="message"
          label={t('moderation.message.label')}
          maxLength={fieldLimits.ReviewDecisionInput.message.maxLength}
        />
      </ScrollContent>
      <BottomBar>
        <ErrorNotice error={decision.error} />
        <Button
          icon={icon}
          variant={action === 'hide' ? 'danger' : 'primary'}
          label={t(`moderation.actions.${action}`)}
          isLoading={decision.isPending}
          onPress={handleSubmit(({ message }) => decision.mutate({ action, message }))}
        />
      </BottomBar>
    </Screen>
  );
}
