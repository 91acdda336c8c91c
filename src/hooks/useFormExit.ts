import { useEffect, useEffectEvent } from 'react';

import { useDiscardConfirmation } from './useDiscardConfirmation';
import { useScreenExit } from './useScreenExit';

type FormStatus = {
  hasUnsavedChanges: boolean;
  isSaved: boolean;
  /** Leaves the screen in another way than by closing it. */
  onSaved?: () => void;
};

/** Guards a form's unsaved changes, and closes its screen once they are saved. */
export function useFormExit({ hasUnsavedChanges, isSaved, onSaved }: FormStatus): void {
  const { closeScreen } = useScreenExit();
  useDiscardConfirmation(hasUnsavedChanges && !isSaved);

  // An effect runs after the guard is removed.
  const leaveScreen = useEffectEvent(onSaved ?? closeScreen);
  useEffect(() => {
    if (isSaved) leaveScreen();
  }, [isSaved]);
}
