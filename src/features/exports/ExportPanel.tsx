import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { enumValues } from '~/api/generated/limits';
import { Button } from '~/components/Button';
import { IconTile } from '~/components/IconTile';
import { ChoiceRow } from '~/components/lists/ChoiceRow';
import { Notice } from '~/components/Notice';
import { ProgressBar } from '~/components/ProgressBar';
import { Spinner } from '~/components/Spinner';
import { ErrorNotice } from '~/components/states/ErrorNotice';
import { Text } from '~/components/Text';
import { useFormatSize } from '~/hooks/useFormatSize';
import { useIsNarrowLayout } from '~/hooks/useIsNarrowLayout';

import {
  EXPORT_FORMATS,
  getRecordCount,
  type ExportFormat,
  type ExportSelection,
} from './exportFormats';
import { useExport } from './useExport';

/** Caps the progress of a file that is larger than its estimate. */
const MAX_ESTIMATED_FRACTION = 0.95;

type Props = { selection: ExportSelection; onShared?: () => void };

/** The choice of format, and the download with its progress. Unmounting cancels the download. */
export function ExportPanel({ selection, onShared }: Props) {
  const { t } = useTranslation();
  const formatSize = useFormatSize();
  const isNarrow = useIsNarrowLayout();
  const [format, setFormat] = useState<ExportFormat>('csv');
  const { summary, download, downloadedBytes, cancelDownload } = useExport(selection);
  const count = summary.data && getRecordCount(summary.data, format);
  const estimatedBytes = (count || 1) * EXPORT_FORMATS[format].bytesPerRecord;
  const isExact = selection.scope === 'own' && format !== 'dwca';

  function renderNotice() {
    const error = summary.error ?? download.error;
    if (error) return <ErrorNotice error={error} />;
    if (count === 0) return <Notice icon="leaf-outline" message={t('exports.noRecords')} />;
    if (isExact) return <Notice tone="warning" message={t('exports.exactNote')} />;
    return <Notice icon="shield-checkmark-outline" message={t('exports.roundedNote')} />;
  }

  function renderAction() {
    if (download.isPending) {
      return (
        <View className="gap-2">
          <ProgressBar
            fraction={Math.min(downloadedBytes / estimatedBytes, MAX_ESTIMATED_FRACTION)}
            label={t('exports.title')}
          />
          <View className="flex-row items-center gap-3">
            <Spinner tone="brand" />
            <Text variant="small" tone="secondary" className="flex-1">
              {t('exports.downloading', { size: formatSize(downloadedBytes) })}
            </Text>
            <Button
              isCompact
              variant="outline"
              label={t('common.cancel')}
              onPress={cancelDownload}
            />
          </View>
        </View>
      );
    }
    if (summary.isError) {
      return <Button variant="outline" label={t('common.retry')} onPress={summary.refetch} />;
    }
    return (
      <Button
        icon="download-outline"
        label={count ? t('exports.download', { count }) : t('exports.title')}
        isLoading={summary.isPending}
        isDisabled={count === 0}
        onPress={() => download.mutate(format, { onSuccess: onShared })}
      />
    );
  }

  return (
    <>
      <View role="radiogroup" aria-label={t('exports.format')}>
        {enumValues.ExportFormat.map((choice) => (
          <ChoiceRow
            key={choice}
            label={t(`exports.formats.${choice}`)}
            // A narrow layout explains only the chosen format, so that the button stays in view.
            description={
              isNarrow && choice !== format ? undefined : t(`exports.formatHints.${choice}`)
            }
            leading={
              !isNarrow && (
                <IconTile
                  icon={EXPORT_FORMATS[choice].icon}
                  tone={choice === format ? 'info' : 'neutral'}
                  size={40}
                />
              )
            }
            isSelected={choice === format}
            onPress={() => !download.isPending && setFormat(choice)}
          />
        ))}
      </View>
      <View className="gap-3 px-4 pt-4">
        {renderNotice()}
        {renderAction()}
      </View>
    </>
  );
}
