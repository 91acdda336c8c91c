import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/Button';
import type { IconName } from '~/components/Icon';
import { IconTile } from '~/components/IconTile';
import { BottomBar } from '~/components/layout/BottomBar';
import { PageIntro } from '~/components/layout/PageIntro';
import { ScrollContent } from '~/components/layout/ScrollContent';
import { Notice } from '~/components/Notice';
import { Text } from '~/components/Text';
import { useAdapters } from '~/hooks/useAdapters';

import { type ImportFile, readImportFile } from '../importFile';
import { ImportFileError } from '../parser/errors';
import { MAX_ROW_COUNT } from '../parser/readTable';
import { waitForFrame } from '../waitForFrame';

const HINTS = [
  { key: 'needs', icon: 'grid-outline' },
  { key: 'sources', icon: 'cloud-download-outline' },
  { key: 'limits', icon: 'checkmark-done-outline' },
] as const satisfies { key: string; icon: IconName }[];

function getFileErrorMessage(error: unknown, t: TFunction): string {
  return error instanceof ImportFileError
    ? t(`imports.fileErrors.${error.code}`, { rowCount: 0, limit: 0, ...error.values })
    : t('imports.fileErrors.unreadable');
}

export function FileStep({ onRead }: { onRead: (file: ImportFile) => void }) {
  const { t } = useTranslation();
  const { documentPicker, files } = useAdapters();
  const [isReading, setIsReading] = useState(false);
  const [error, setError] = useState<unknown>(null);

  async function pickFile() {
    try {
      const document = await documentPicker.pickDocument();
      if (!document) return;
      setError(null);
      setIsReading(true);
      await waitForFrame();
      onRead(await readImportFile(files, document));
    } catch (readError) {
      setError(readError);
    }
    setIsReading(false);
  }

  return (
    <>
      <ScrollContent className="gap-5 px-4 pt-6">
        <PageIntro
          icon="document-attach-outline"
          title={t('imports.file.title')}
          message={t('imports.file.message')}
        />
        {HINTS.map(({ key, icon }) => (
          <View key={key} className="flex-row gap-3">
            <IconTile icon={icon} tone="success" size={40} />
            <View className="flex-1">
              <Text weight="semibold">
                {t(`imports.file.${key}Title`, { rowCount: MAX_ROW_COUNT })}
              </Text>
              <Text variant="small" tone="muted">
                {t(`imports.file.${key}`)}
              </Text>
            </View>
          </View>
        ))}
      </ScrollContent>
      <BottomBar>
        {error !== null && <Notice tone="danger" message={getFileErrorMessage(error, t)} />}
        <Button
          icon="folder-open-outline"
          label={isReading ? t('imports.file.reading') : t('imports.file.choose')}
          isLoading={isReading}
          onPress={() => void pickFile()}
        />
      </BottomBar>
    </>
  );
}
