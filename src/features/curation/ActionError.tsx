import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '~/api/getErrorMessage';
import { Notice } from '~/components/Notice';

export function ActionError({ error }: { error: Error | null }) {
  const { t } = useTranslation();
  return error && <Notice tone="danger" message={getErrorMessage(error, t)} />;
}
