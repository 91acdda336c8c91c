import { useNavigation } from '@react-navigation/native';

import type { Schemas } from '~/api/schemas';
import { summarizeObservation } from '~/features/map/records/recordSummary';
import { ObservationRow } from '~/features/observations/ObservationRow';

export function ProjectRecordRow({ observation }: { observation: Schemas['Observation'] }) {
  const navigation = useNavigation();
  return (
    <ObservationRow
      record={summarizeObservation(observation)}
      onPress={() => navigation.navigate('ObservationDetail', { observationId: observation.id })}
    />
  );
}
