import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useDiscardConfirmation } from './useDiscardConfirmation';

/**
 * Guards a form's unsent text, and closes its screen once it is sent. Closing in an effect lets the
 * guard be removed first.
 */
export function useFormExit({ hasText, isSent }: { hasText: boolean; isSent: boolean }): void {
  const navigation = useNavigation();
  useDiscardConfirmation(hasText && !isSent);
  useEffect(() => {
    if (isSent) navigation.goBack();
  }, [isSent, navigation]);
}
