import { useTranslation } from 'react-i18next';

import { Sheet, type SheetProps } from '~/components/overlays/Sheet';

import type { ExportSelection } from './exportFormats';
import { ExportPanel } from './ExportPanel';

type Props = Omit<SheetProps, 'title'> & { selection: ExportSelection };

export function ExportSheet({ selection, ...sheet }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet} title={t('exports.title')}>
      <ExportPanel selection={selection} onShared={sheet.onClose} />
    </Sheet>
  );
}
