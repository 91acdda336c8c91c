import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { fieldLimits } from '~/api/generated/limits';
import { getErrorMessage } from '~/api/getErrorMessage';
import { Button } from '~/components/Button';
import { ControlledTextField } from '~/components/forms/ControlledTextField';
import { createTextSchema } from '~/components/forms/textSchema';
import { IconTile } from '~/components/IconTile';
import { BottomBar } from '~/components/layout/BottomBar';
import { Screen } from '~/components/layout/Screen';
import { ScrollContent } from '~/components/layout/ScrollContent';
import { ChoiceRow } from '~/components/lists/ChoiceRow';
import { Notice } from '~/components/Notice';
import { useToast } from '~/components/overlays/ToastProvider';
import { Text } from '~/components/Text';
import type { RecordKind } from '~/db/recordTypes';
import { useFormExit } from '~/hooks/useFormExit';
import { useIsOnline } from '~/services/useIsOnline';
import { useServices } from '~/services/useServices';
import { enqueueFlag } from '~/sync/handlers/flagHandler';

import { FLAG_REASON_ICONS, FLAG_REASONS } from './flagReasons';

export type FlagTarget = { kind: RecordKind; id: string; title: string; isProjectOnly: boolean };

function createFlagSchema(t: TFunction) {
  return z
    .object({
      reason: z.enum(FLAG_REASONS, t('moderation.flag.reasonRequired')),
      note: createTextSchema(t, fieldLimits.FlagInput.note),
    })
    .refine(({ reason, note }) => reason !== 'other' || note !== '', {
      path: ['note'],
      error: t('moderation.flag.noteRequired'),
    });
}

export function FlagRecordScreen({ route: { params: target } }: StaticScreenProps<FlagTarget>) {
  const { t } = useTranslation();
  const { runWrite } = useServices();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createFlagSchema(t)),
    defaultValues: { note: '' },
  });
  const { field, fieldState } = useController({ control, name: 'reason' });
  const flagging = useMutation({
    mutationFn: (values: { reason: string; note: string }) =>
      runWrite((context) =>
        enqueueFlag(context, { ...values, targetId: target.id, targetTitle: target.title }),
      ),
    onSuccess: () =>
      showToast({ message: t(`moderation.flag.${isOnline ? 'saved' : 'savedOffline'}`) }),
  });
  useFormExit({
    hasUnsavedChanges: formState.dirtyFields.note === true,
    isSaved: flagging.isSuccess,
  });

  const reasons = FLAG_REASONS.filter(
    (reason) => target.kind === 'observation' || reason !== 'wrong_species',
  );
  const errorMessage = flagging.isError
    ? getErrorMessage(flagging.error, t)
    : fieldState.error?.message;

  return (
    <Screen title={t('moderation.flag.action')}>
      <ScrollContent>
        <View className="p-4">
          <Text role="heading" variant="title">
            {t('moderation.flag.question')}
          </Text>
          <Text tone="muted" numberOfLines={2}>
            {target.title}
          </Text>
        </View>
        <View role="radiogroup" className="border-t border-divider">
          {reasons.map((reason) => (
            <ChoiceRow
              key={reason}
              label={t(`moderation.reasons.${reason}`)}
              leading={
                <IconTile
                  icon={FLAG_REASON_ICONS[reason]}
                  tone={field.value === reason ? 'info' : 'neutral'}
                  size={36}
                />
              }
              isSelected={field.value === reason}
              onPress={() => field.onChange(reason)}
            />
          ))}
        </View>
        <View className="gap-4 p-4">
          <ControlledTextField
            multiline
            control={control}
            name="note"
            label={t('moderation.flag.note')}
            hint={t('moderation.flag.explanation')}
            maxLength={fieldLimits.FlagInput.note.maxLength}
          />
          {target.isProjectOnly && <Notice message={t('moderation.flag.projectOnly')} />}
        </View>
      </ScrollContent>
      <BottomBar>
        {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
        <Button
          icon="flag-outline"
          label={t('moderation.flag.send')}
          isLoading={flagging.isPending}
          onPress={handleSubmit((values) => flagging.mutate(values))}
        />
      </BottomBar>
    </Screen>
  );
}
