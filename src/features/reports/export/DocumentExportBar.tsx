import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/Button';
import { Chip } from '~/components/forms/Chip';
import { BottomBar } from '~/components/layout/BottomBar';
import { Sheet } from '~/components/overlays/Sheet';
import { useAdapters } from '~/hooks/useAdapters';
import { useErrorToast } from '~/hooks/useErrorToast';
import { useLanguage } from '~/hooks/useLanguage';
import { LANGUAGE_NAMES, LANGUAGES } from '~/lib/languages';

import { shareDocument, type DocumentBuilder, type ExportFormat } from './shareDocument';

/** A screen's bottom bar, which shares its document as PDF or CSV in a chosen language. */
export function DocumentExportBar({ buildDocument }: { buildDocument: DocumentBuilder }) {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const showError = useErrorToast();
  const [language, setLanguage] = useState(useLanguage());
  const [isOpen, setIsOpen] = useState(false);
  const share = useMutation({
    mutationFn: (format: ExportFormat) => shareDocument(adapters, buildDocument, language, format),
    onMutate: () => setIsOpen(false),
    onError: showError,
  });

  return (
    <>
      <BottomBar>
        <Button
          icon="share-outline"
          label={t('reports.export')}
          isLoading={share.isPending}
          onPress={() => setIsOpen(true)}
        />
      </BottomBar>
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('reports.language')}>
        <View className="flex-row flex-wrap gap-x-2 px-4">
          {LANGUAGES.map((code) => (
            <Chip
              key={code}
              label={LANGUAGE_NAMES[code].nativeName}
              isSelected={code === language}
              onPress={() => setLanguage(code)}
            />
          ))}
        </View>
        <View className="gap-2 px-4 pt-4">
          <Button
            icon="document-text-outline"
            label={t('reports.pdf')}
            onPress={() => share.mutate('pdf')}
          />
          <Button
            variant="tonal"
            icon="grid-outline"
            label={t('reports.csv')}
            onPress={() => share.mutate('csv')}
          />
        </View>
      </Sheet>
    </>
  );
}
