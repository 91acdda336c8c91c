import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Screen } from '~/components/layout/Screen';
import { QueryContent } from '~/components/states/QueryContent';
import { SkeletonDocument } from '~/components/states/Skeleton';
import type { SqlExecutor } from '~/db/connection';
import { getOwnObservation } from '~/db/recordQueries';
import { useFormStart } from '~/features/drafts/useFormStart';
import type { SharingSettings } from '~/features/sharing/sharingSettings';
import { useAdapters } from '~/hooks/useAdapters';

import { RecordUnavailableState } from './detail/RecordUnavailableState';
import { ObservationForm } from './form/ObservationForm';
import {
  createBlankValues,
  getRepeatedValues,
  observationValuesSchema,
  toObservationValues,
} from './form/observationValues';

type Params = {
  /** The own record to edit. */
  observationId?: string;
  /** The own record whose species and position a new one repeats. */
  repeatOf?: string;
  speciesId?: string;
  /** The project that a new record starts in, with that project's default sharing. */
  projectSharing?: Pick<SharingSettings, 'projectId' | 'sharing'>;
};

export function ObservationFormScreen({ route }: StaticScreenProps<Params | undefined>) {
  const { observationId, repeatOf, speciesId = null, projectSharing } = route.params ?? {};
  const { t } = useTranslation();
  const { clock, ids } = useAdapters();
  const isEdit = observationId !== undefined;

  async function loadInitialValues(db: SqlExecutor, accountId: string) {
    if (isEdit) {
      const record = await getOwnObservation(db, accountId, observationId);
      return record && toObservationValues(record);
    }
    const repeatedRecord = repeatOf ? await getOwnObservation(db, accountId, repeatOf) : null;
    const blankValues = createBlankValues(ids.createUuid(), clock.now());
    return {
      ...blankValues,
      sharingSettings: { ...blankValues.sharingSettings, ...projectSharing },
      ...(repeatedRecord ? getRepeatedValues(repeatedRecord) : { speciesId }),
    };
  }

  const { query, restartForm } = useFormStart({
    draftKey: `observation:${observationId ?? 'new'}`,
    valuesSchema: observationValuesSchema,
    loadInitialValues,
  });

  return (
    <Screen title={t(isEdit ? 'observations.form.editTitle' : 'observations.form.newTitle')}>
      <QueryContent query={query} skeleton={<SkeletonDocument />}>
        {(start) =>
          start ? (
            <ObservationForm start={start} isEdit={isEdit} onRestart={restartForm} />
          ) : (
            <RecordUnavailableState />
          )
        }
      </QueryContent>
    </Screen>
  );
}
