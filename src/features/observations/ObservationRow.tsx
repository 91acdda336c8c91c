import { Pressable } from 'react-native';

import { RecordHeading } from '~/features/map/records/RecordHeading';
import type { RecordSummary } from '~/features/map/records/recordSummary';

/** A list row for anyone's record. `summarizeObservation` converts the server's `Observation`. */
export function ObservationRow({
  record,
  onPress,
}: {
  record: RecordSummary;
  onPress: () => void;
}) {
  return (
    <Pressable
      role="button"
      className="border-b border-divider bg-surface px-4 py-2.5 active:bg-inset"
      onPress={() => onPress()}
    >
      <RecordHeading record={record} />
    </Pressable>
  );
}
