import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useDiscardConfirmation } from './useDiscardConfirmation';

type FormStatus = { hasUnsavedChanges: boolean; isSaved: boolean };

/** Guards a form's unsaved changes, and closes its screen once they are saved. */
export function useFormExit({ hasUnsavedChanges, isSaved }: FormStatus): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  useDiscardConfirmation(hasUnsavedChanges && !isSaved);

  // An effect runs after the guard is removed. `goBack` closes the top screen, whichever calls it.
  useEffect(() => {
    if (isSaved && isFocused) navigation.goBack();
  }, [isSaved, isFocused, navigation]);
}
