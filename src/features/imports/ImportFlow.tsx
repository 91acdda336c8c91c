import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/Button';
import { BottomBar } from '~/components/layout/BottomBar';
import { useDiscardConfirmation } from '~/hooks/useDiscardConfirmation';

import type { ImportChoices } from './buildImportRequest';
import type { ImportFile } from './importFile';
import { suggestColumns } from './parser/suggestColumns';
import { StepIndicator } from './StepIndicator';
import { ColumnsStep } from './steps/ColumnsStep';
import { FileStep } from './steps/FileStep';
import { PreviewStep } from './steps/PreviewStep';
import { ImportSummary } from './summary/ImportSummary';
import { useImportRefresh } from './useImportRefresh';

type FlowState =
  | { step: 'file' }
  | { step: 'columns' | 'preview'; file: ImportFile }
  | { step: 'summary'; importId: string };

export function ImportFlow({ projectId }: { projectId: string | null }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [state, setState] = useState<FlowState>({ step: 'file' });
  const [choices, setChoices] = useState<ImportChoices>({
    columnMap: {},
    // A file may hold other people's data, so publishing it takes a choice.
    destination: { projectId, sharing: 'private' },
    species: new Map(),
  });
  useImportRefresh();
  useDiscardConfirmation('file' in state);

  function changeChoices(changes: Partial<ImportChoices>) {
    setChoices((current) => ({ ...current, ...changes }));
  }

  function openFile(file: ImportFile) {
    changeChoices({ columnMap: suggestColumns(file.table), species: new Map() });
    setState({ step: 'columns', file });
  }

  return (
    <>
      <StepIndicator currentStep={state.step} />
      {state.step === 'file' && <FileStep onRead={openFile} />}
      {state.step === 'columns' && (
        <ColumnsStep
          file={state.file}
          columnMap={choices.columnMap}
          onChange={(columnMap) => changeChoices({ columnMap })}
          onBack={() => setState({ step: 'file' })}
          onContinue={() => setState({ ...state, step: 'preview' })}
        />
      )}
      {state.step === 'preview' && (
        <PreviewStep
          file={state.file}
          choices={choices}
          onChange={changeChoices}
          onBack={() => setState({ ...state, step: 'columns' })}
          onQueued={(importId) => setState({ step: 'summary', importId })}
        />
      )}
      {state.step === 'summary' && (
        <>
          <ImportSummary importId={state.importId} />
          <BottomBar>
            <Button label={t('common.done')} onPress={() => navigation.goBack()} />
          </BottomBar>
        </>
      )}
    </>
  );
}
