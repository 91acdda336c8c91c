import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '~/components/layout/Card';
import { ProgressBar } from '~/components/ProgressBar';
import { QueryContent } from '~/components/states/QueryContent';
import { Text } from '~/components/Text';
import { SpeciesSearchBar } from '~/features/species/SpeciesSearchBar';
import { useAdapters } from '~/hooks/useAdapters';
import { useReportedAction } from '~/hooks/useReportedAction';
import { useServices } from '~/services/useServices';
import { enqueueImport } from '~/sync/importQueue';

import { buildImportRequest, type ImportChoices, listSkippedRows } from '../buildImportRequest';
import type { ImportFile } from '../importFile';
import type { MatchedSpecies, NameMatch } from '../names/matchNames';
import { SpeciesChoiceSheet } from '../names/SpeciesChoiceSheet';
import { detectTableDateOrder } from '../parser/parseImportFile';
import { DestinationRows } from '../preview/DestinationRows';
import { ParseOptionRows } from '../preview/ParseOptionRows';
import { PreviewList } from '../preview/PreviewList';
import { PreviewNotices } from '../preview/PreviewNotices';
import { type Preview, type PreviewOptions, usePreview } from '../preview/usePreview';
import { RowCounts } from '../RowCounts';
import { StepButtons } from './StepButtons';

type Props = {
  file: ImportFile;
  choices: ImportChoices;
  onChange: (choices: Partial<ImportChoices>) => void;
  onBack: () => void;
  onQueued: (importId: string) => void;
};

export function PreviewStep({ file, choices, onChange, onBack, onQueued }: Props) {
  const { t } = useTranslation();
  const { ids } = useAdapters();
  const { runWrite } = useServices();
  const runAction = useReportedAction();
  const [options, setOptions] = useState<PreviewOptions>(() => ({
    columnMap: choices.columnMap,
    dateOrder: detectTableDateOrder(file.table, choices.columnMap) ?? 'dayFirst',
    swapsCoordinates: false,
  }));
  const { query, progress } = usePreview(file, options);
  // One id for the step, so that a second tap cannot queue the rows twice.
  const [importId] = useState(() => ids.createUuid());
  const [isSaving, setIsSaving] = useState(false);
  const [editedMatch, setEditedMatch] = useState<NameMatch>();
  const [chooser, setChooser] = useState<'sheet' | 'search' | null>(null);
  const rowCount = query.data?.rows.length ?? 0;

  function openChooser(match: NameMatch) {
    setEditedMatch(match);
    const hasOptions = match.candidates.length > 0 || choices.species.get(match.name);
    setChooser(hasOptions ? 'sheet' : 'search');
  }

  function chooseSpecies(species: MatchedSpecies | undefined) {
    if (editedMatch) onChange({ species: new Map(choices.species).set(editedMatch.name, species) });
    setChooser(null);
  }

  async function queueImport(preview: Preview) {
    setIsSaving(true);
    const request = buildImportRequest(importId, file, preview, choices);
    const skipped = listSkippedRows(file.table, preview.results);
    await runAction(async () => {
      await runWrite((context) => enqueueImport(context, request, skipped));
      onQueued(importId);
    });
    setIsSaving(false);
  }

  const renderHeader = (preview: Preview) => (
    <>
      <RowCounts
        acceptedLabel={t('imports.preview.ready')}
        acceptedCount={preview.rows.length}
        skippedCount={preview.errors.length}
      />
      <PreviewNotices preview={preview} fileFingerprint={file.fileFingerprint} />
      <Card className="overflow-hidden">
        <View className="-mb-px">
          <ParseOptionRows
            table={file.table}
            preview={preview}
            options={options}
            onChange={setOptions}
          />
          <DestinationRows
            destination={choices.destination}
            hasLicences={preview.rows.some((row) => row.licence)}
            onChange={(destination) => onChange({ destination })}
          />
        </View>
      </Card>
    </>
  );

  const progressView = (
    <View className="flex-1 justify-center gap-3 px-8">
      <Text tone="secondary" className="text-center">
        {t('imports.preview.checking')}
      </Text>
      <ProgressBar fraction={progress} label={t('imports.preview.checking')} />
    </View>
  );

  return (
    <>
      <QueryContent query={query} skeleton={progressView}>
        {(preview) => (
          <PreviewList
            preview={preview}
            header={renderHeader(preview)}
            speciesChoices={choices.species}
            onChooseSpecies={openChooser}
          />
        )}
      </QueryContent>
      {chooser === 'search' ? (
        <SpeciesSearchBar
          title={editedMatch?.name}
          onSelect={chooseSpecies}
          onClose={() => setChooser(null)}
        />
      ) : (
        <StepButtons
          label={rowCount ? t('imports.preview.import', { count: rowCount }) : t('common.continue')}
          isDisabled={rowCount === 0}
          isLoading={isSaving || query.isPlaceholderData}
          onPress={() => query.data && void queueImport(query.data)}
          onBack={onBack}
        />
      )}
      {editedMatch && (
        <SpeciesChoiceSheet
          match={editedMatch}
          isOpen={chooser === 'sheet'}
          onChoose={chooseSpecies}
          onSearch={() => setChooser('search')}
          onClose={() => setChooser((current) => (current === 'sheet' ? null : current))}
        />
      )}
    </>
  );
}
