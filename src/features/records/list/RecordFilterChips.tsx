import { useTranslation } from 'react-i18next';

import { Chip } from '~/components/forms/Chip';
import { ChipRow } from '~/components/forms/ChipRow';

import { countSelected, type ListedCount, type RecordSelection } from './recordSelection';

const KINDS = ['observation', 'annotation'] as const;
const STATUSES = ['failed', 'queued', 'draft', 'flagged', 'hidden', 'synced'] as const;

type Props = {
  counts: readonly ListedCount[];
  selection: RecordSelection;
  onChange: (selection: RecordSelection) => void;
};

/** Each count is what choosing that chip would show. A chip with nothing behind it is left out. */
export function RecordFilterChips({ counts, selection, onChange }: Props) {
  const { t } = useTranslation();
  const hasSeveralKinds = KINDS.every((kind) => countSelected(counts, { kind }) > 0);
  const kinds = KINDS.filter((kind) => hasSeveralKinds || kind === selection.kind);
  const statuses = STATUSES.filter(
    (status) => status === selection.status || countSelected(counts, { ...selection, status }) > 0,
  );

  return (
    <ChipRow>
      <Chip
        label={t('common.all')}
        count={countSelected(counts, {})}
        isSelected={!selection.kind && !selection.status}
        onPress={() => onChange({})}
      />
      {kinds.map((kind) => (
        <Chip
          key={kind}
          label={t(`records.kinds.${kind}`)}
          count={countSelected(counts, { ...selection, kind })}
          isSelected={kind === selection.kind}
          onPress={() =>
            onChange({ ...selection, kind: kind === selection.kind ? undefined : kind })
          }
        />
      ))}
      {statuses.map((status) => (
        <Chip
          key={status}
          label={t(`records.status.${status}`)}
          count={countSelected(counts, { ...selection, status })}
          isSelected={status === selection.status}
          onPress={() =>
            onChange({ ...selection, status: status === selection.status ? undefined : status })
          }
        />
      ))}
    </ChipRow>
  );
}
