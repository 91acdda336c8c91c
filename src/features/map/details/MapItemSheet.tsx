import { Sheet } from '~/components/overlays/Sheet';

import type { MapItem } from '../mapItems';
import { AnnotationDetails } from './AnnotationDetails';
import { AreaDetails } from './AreaDetails';
import { ObisDetails } from './ObisDetails';
import { RangeDetails } from './RangeDetails';
import { RecordDetails } from './RecordDetails';

export function MapItemSheet({ item, onClose }: { item: MapItem | null; onClose: () => void }) {
  return (
    <Sheet isOpen={item !== null} onClose={onClose} className="gap-3 px-4 pt-1">
      {item?.kind === 'record' && <RecordDetails {...item} onClose={onClose} />}
      {item?.kind === 'area' && <AreaDetails {...item} onClose={onClose} />}
      {item?.kind === 'range' && <RangeDetails {...item} onClose={onClose} />}
      {item?.kind === 'obis' && <ObisDetails {...item} />}
      {item?.kind === 'annotation' && <AnnotationDetails {...item} onClose={onClose} />}
    </Sheet>
  );
}
