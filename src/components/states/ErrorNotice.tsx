import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '~/api/getErrorMessage';

import { Notice } from '../Notice';

/** Explains why an action failed. Renders nothing while `error` is null. */
export function ErrorNotice({ error }: { error: Error | null }) {
  const { t } = useTranslation();
  return error && <Notice tone="danger" message={getErrorMessage(error, t)} />;
}
