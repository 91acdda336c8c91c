import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getUploadTimeoutMs } from '~/api/createApi';
import type { Schemas } from '~/api/schemas';
import { Button } from '~/components/Button';
import { IconButton } from '~/components/IconButton';
import { BottomBar } from '~/components/layout/BottomBar';
import { Screen } from '~/components/layout/Screen';
import { ScrollContent } from '~/components/layout/ScrollContent';
import { useToast } from '~/components/overlays/ToastProvider';
import { ErrorNotice } from '~/components/states/ErrorNotice';
import { useAdapters } from '~/hooks/useAdapters';
import { useServices } from '~/services/useServices';

import { useEditorAction } from '../useEditorAction';
import { OutlineSection } from './OutlineSection';
import { useZoneFile } from './useZoneFile';
import { ZoneFields } from './ZoneFields';
import { createZoneSchema, toZoneInput, toZoneValues } from './zoneValues';

export function ZoneForm({ title, zone }: { title: string; zone?: Schemas['Area'] }) {
  const { t } = useTranslation();
  const { api } = useServices();
  const { ids } = useAdapters();
  const showToast = useToast();
  // Chosen once, so that a repeated save creates one zone.
  const [id] = useState(() => zone?.id ?? ids.createUuid());
  const params = { path: { id } };
  const form = useForm({
    resolver: zodResolver(createZoneSchema(t)),
    defaultValues: toZoneValues(zone),
  });
  const { isDirty, isSubmitted } = form.formState;

  const file = useZoneFile((outline, previousOutline) => {
    const isNameTyped = !['', previousOutline?.name].includes(form.getValues('name'));
    if (!isNameTyped) form.setValue('name', outline.name ?? '', { shouldValidate: isSubmitted });
  });
  const editor = useEditorAction({ hasUnsavedChanges: isDirty || file.outline !== undefined });
  const missingOutlineMessage = zone || file.outline ? undefined : t('curation.zones.fileRequired');

  const saveZone = form.handleSubmit((values) => {
    if (missingOutlineMessage) return showToast({ message: missingOutlineMessage });
    const body = toZoneInput(values, file.outline);
    const timeoutMs = getUploadTimeoutMs(JSON.stringify(body).length);
    editor.runAction({
      run: () =>
        api.request((client) => client.PUT('/zones/{id}', { params, body }), { timeoutMs }),
      successMessage: t('curation.saved'),
    });
  });

  const deleteButton = zone && (
    <IconButton
      variant="filled"
      icon="trash-outline"
      label={t('common.delete')}
      onPress={() =>
        editor.confirmDeletion(zone.name, () =>
          api.request((client) => client.DELETE('/zones/{id}', { params })),
        )
      }
    />
  );

  return (
    <Screen title={title} actions={deleteButton}>
      <ScrollContent>
        <OutlineSection
          file={file}
          zone={zone}
          error={isSubmitted ? missingOutlineMessage : undefined}
        />
        <FormProvider {...form}>
          <ZoneFields />
        </FormProvider>
      </ScrollContent>
      <BottomBar>
        <ErrorNotice error={editor.error} />
        <Button
          label={t('common.save')}
          isLoading={editor.isPending}
          isDisabled={file.isReading}
          onPress={saveZone}
        />
      </BottomBar>
    </Screen>
  );
}
