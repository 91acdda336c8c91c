import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '~/api/getErrorMessage';
import { useToast } from '~/components/overlays/ToastProvider';

/** Returns a function that shows the translated message of an error in a toast. */
export function useErrorToast(): (error: unknown) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  return (error) => showToast({ message: getErrorMessage(error, t) });
}
