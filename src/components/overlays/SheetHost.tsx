import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, useCallback, useContext, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

/** Counts a sheet as open until the returned function is called. */
const RegisterSheetContext = createContext<(() => () => void) | null>(null);

/** Keeps a screen reader out of the screens behind the calling sheet while it is mounted. */
export function useModalFocus(): void {
  const registerSheet = useContext(RegisterSheetContext);
  useEffect(() => registerSheet?.(), [registerSheet]);
}

/** The one overlay host: every sheet is drawn here, above `children`. */
export function SheetHost({ children }: { children: ReactNode }) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, []);
  const isCovered = openSheetCount > 0;

  // `accessibilityViewIsModal` on a sheet would hide only its own siblings, and only on iOS.
  return (
    <RegisterSheetContext value={registerSheet}>
      <BottomSheetModalProvider>
        <View
          className="flex-1"
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </RegisterSheetContext>
  );
}
