import { useTranslation } from 'react-i18next';

import { Chip } from '~/components/forms/Chip';
import { ChipRow } from '~/components/forms/ChipRow';

import { countSelected, type ListedCount, type RecordSelection } from './recordSelection';

const KINDS = ['observation', 'annotation', 'import'] as const;
const STATUSES = ['failed', 'queued', 'draft', 'flagged', 'hidden', 'synced'] as const;

type Props = {
  counts: readonly ListedCount[];
  selection: RecordSelection;
  onChange: (selection: RecordSelection) => void;
};

/** Each count is what choosing that chip would show. A chip for all or nothing is left out. */
export function RecordFilterChips({ counts, selection, onChange }: Props) {
  const { t } = useTranslation();
  const totalCount = countSelected(counts, {});
  const isNarrowing = (choice: RecordSelection) =>
    countSelected(counts, choice) < totalCount &&
    countSelected(counts, { ...selection, ...choice }) > 0;
  const statuses = STATUSES.filter(
    (status) => status === selection.status || isNarrowing({ status }),
  );
  const kinds = KINDS.filter((kind) => kind === selection.kind || isNarrowing({ kind }));
  if (statuses.length === 0 && kinds.length === 0) return null;

  return (
    <ChipRow>
      <Chip
        label={t('common.all')}
        count={totalCount}
        isSelected={!selection.kind && !selection.status}
        onPress={() => onChange({})}
      />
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
      {kinds.map((kind) => (
        <Chip
          key={kind}
          label={kind === 'import' ? t('imports.listTitle') : t(`records.kinds.${kind}`)}
          count={countSelected(counts, { ...selection, kind })}
          isSelected={kind === selection.kind}
          onPress={() =>
            onChange({ ...selection, kind: kind === selection.kind ? undefined : kind })
          }
        />
      ))}
    </ChipRow>
  );
}
