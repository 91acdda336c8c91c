import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/Button';
import { BottomBar } from '~/components/layout/BottomBar';
import { Screen } from '~/components/layout/Screen';
import { QueryContent } from '~/components/states/QueryContent';
import { SkeletonDocument } from '~/components/states/Skeleton';
import type { OwnObservation } from '~/db/recordTypes';
import { useOwnObservation } from '~/services/useOwnObservation';

import { ObservationContent } from './detail/ObservationContent';
import { toOwnView, toServerView } from './detail/observationView';
import { OwnerActions } from './detail/OwnerActions';
import { ServerRecordContent } from './detail/ServerRecordContent';
import { useServerObservation } from './useServerObservation';

/** The server is asked only for a record that is not the user's own, so no public copy replaces one. */
export function ObservationDetailScreen({ route }: StaticScreenProps<{ observationId: string }>) {
  const { observationId } = route.params;
  const { t } = useTranslation();
  const ownQuery = useOwnObservation(observationId);

  return (
    <Screen
      title={t('observations.detail.title')}
      actions={ownQuery.data && <OwnerActions record={ownQuery.data} />}
    >
      <QueryContent query={ownQuery} skeleton={<SkeletonDocument />}>
        {(record) =>
          record ? (
            <OwnObservationDetail record={record} />
          ) : (
            <ServerObservationDetail id={observationId} />
          )
        }
      </QueryContent>
    </Screen>
  );
}

function OwnObservationDetail({ record }: { record: OwnObservation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <ObservationContent observation={toOwnView(record)} ownRecord={record} />
      <BottomBar>
        <Button
          variant="tonal"
          icon="repeat"
          label={t('observations.detail.repeat')}
          onPress={() => navigation.navigate('ObservationForm', { repeatOf: record.id })}
        />
      </BottomBar>
    </>
  );
}

function ServerObservationDetail({ id }: { id: string }) {
  const query = useServerObservation(id);

  return (
    <ServerRecordContent query={query}>
      {(observation) => <ObservationContent observation={toServerView(observation)} />}
    </ServerRecordContent>
  );
}
