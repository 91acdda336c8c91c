import omit from 'lodash/omit';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScrollContent } from '~/components/layout/ScrollContent';
import { RowGroup } from '~/components/lists/RowGroup';
import { SwitchRow } from '~/components/lists/SwitchRow';
import { ChoiceSheet } from '~/components/overlays/ChoiceSheet';

import { DuplicateNotice } from '../DuplicateNotice';
import { FileHeading } from '../FileHeading';
import type { ImportFile } from '../importFile';
import { cleanCell } from '../parser/cells';
import type { ColumnMap, ImportField, Table } from '../parser/types';
import { FieldRow } from './FieldRow';
import { StepButtons } from './StepButtons';

const DATE_PART_FIELDS = ['year', 'month', 'day'] as const;
const OPTIONAL_FIELDS = ['count', 'time', 'notes', 'lifeStage', 'licence', 'credit'] as const;

const EXAMPLE_LENGTH = 60;

/** Each column with its first value. */
function listColumnChoices({ columns, rows }: Table) {
  return columns.map((column, index) => {
    const cell = rows.find(({ cells }) => cleanCell(cells[index]) !== '')?.cells[index];
    const description = cleanCell(cell).replace(/\s+/g, ' ').slice(0, EXAMPLE_LENGTH);
    return { value: column, label: column, description };
  });
}

type Props = {
  file: ImportFile;
  columnMap: ColumnMap;
  onChange: (columnMap: ColumnMap) => void;
  onBack: () => void;
  onContinue: () => void;
};

export function ColumnsStep({ file, columnMap, onChange, onBack, onContinue }: Props) {
  const { t } = useTranslation();
  const choices = useMemo(() => listColumnChoices(file.table), [file]);
  const [isDateSplit, setIsDateSplit] = useState(columnMap.year !== undefined);
  const [editedField, setEditedField] = useState<ImportField>('name');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const dateFields = isDateSplit ? DATE_PART_FIELDS : (['date'] as const);
  const requiredFields: ImportField[] = ['name', ...dateFields, 'lat', 'lng'];

  function changeDateSplit(isSplit: boolean) {
    setIsDateSplit(isSplit);
    onChange(omit(columnMap, 'date', ...DATE_PART_FIELDS));
  }

  function renderField(field: ImportField) {
    return (
      <FieldRow
        key={field}
        field={field}
        choice={choices.find(({ value }) => value === columnMap[field])}
        isRequired={requiredFields.includes(field)}
        onPress={() => {
          setEditedField(field);
          setIsSheetOpen(true);
        }}
      />
    );
  }

  return (
    <>
      <ScrollContent>
        <View className="flex-row px-4 pt-4">
          <FileHeading
            fileName={file.fileName}
            detail={t('imports.rowCount', { count: file.table.rows.length })}
          />
        </View>
        <DuplicateNotice fileFingerprint={file.fileFingerprint} className="mx-3 mt-3" />
        <RowGroup title={t('imports.columns.required')} note={t('imports.columns.oneCell')}>
          {requiredFields.map(renderField)}
          <SwitchRow
            label={t('imports.columns.splitDate')}
            value={isDateSplit}
            onChange={changeDateSplit}
          />
        </RowGroup>
        <RowGroup title={t('imports.columns.optional')}>
          {OPTIONAL_FIELDS.map(renderField)}
        </RowGroup>
      </ScrollContent>
      <StepButtons
        label={t('common.continue')}
        isDisabled={requiredFields.some((field) => columnMap[field] === undefined)}
        onPress={onContinue}
        onBack={onBack}
      />
      <ChoiceSheet<string | undefined>
        title={t(`imports.fields.${editedField}`)}
        choices={[{ value: undefined, label: t('imports.columns.none') }, ...choices]}
        value={columnMap[editedField]}
        onChange={(column) => onChange({ ...columnMap, [editedField]: column })}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
