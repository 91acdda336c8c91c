import { useNavigation } from '@react-navigation/native';

import type { RecordKind } from '~/db/recordTypes';

export function useRecordNavigation() {
  const navigation = useNavigation();

  return {
    openDetail({ kind, id }: { kind: RecordKind; id: string }) {
      if (kind === 'observation') navigation.navigate('ObservationDetail', { observationId: id });
      else navigation.navigate('AnnotationDetail', { annotationId: id });
    },
    /** Without an `id`, opens the form for a new record. */
    openForm({ kind, id }: { kind: RecordKind; id?: string }) {
      if (kind === 'observation') navigation.navigate('ObservationForm', { observationId: id });
      else navigation.navigate('Annotate', { annotationId: id });
    },
  };
}
