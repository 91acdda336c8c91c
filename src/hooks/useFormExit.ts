import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useDiscardConfirmation } from './useDiscardConfirmation';

/**
 * Guards a form's unsaved changes, and closes its screen once they are saved. Closing in an effect lets the
 * guard be removed first.
 */
export function useFormExit({
  hasUnsavedChanges,
  isSaved,
}: {
  hasUnsavedChanges: boolean;
  isSaved: boolean;
}): void {
  const navigation = useNavigation();
  useDiscardConfirmation(hasUnsavedChanges && !isSaved);
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);
}
