import { useErrorToast } from './useErrorToast';

/** Returns a function that runs `action` and shows its failure, such as a full phone, in a toast. */
export function useReportedAction() {
  const showError = useErrorToast();

  return async (action: () => Promise<void>): Promise<void> => {
    try {
      await action();
    } catch (error) {
      showError(error);
    }
  };
}
