import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  useContext,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { View } from 'react-native';

const OpenSheetIdsContext = createContext<string[]>([]);
const SetOpenSheetIdsContext = createContext<Dispatch<SetStateAction<string[]>> | null>(null);

function getScreenReaderProps(isHidden: boolean) {
  return {
    // A view that Android flattens and unflattens would move its native children.
    collapsable: false,
    accessibilityElementsHidden: isHidden,
    importantForAccessibility: isHidden ? 'no-hide-descendants' : 'auto',
  } as const;
}

/** Counts the calling sheet as open while it is mounted, and returns its id. */
export function useSheetRegistration(): string {
  const sheetId = useId();
  const setOpenSheetIds = useContext(SetOpenSheetIdsContext);
  useEffect(() => {
    setOpenSheetIds?.((ids) => [...ids, sheetId]);
    return () => setOpenSheetIds?.((ids) => ids.filter((id) => id !== sheetId));
  }, [setOpenSheetIds, sheetId]);
  return sheetId;
}

/** A closed sheet stays in the host until its exit animation ends, hidden from screen readers. */
export function SheetContent({ sheetId, children }: { sheetId: string; children: ReactNode }) {
  const isOpen = useContext(OpenSheetIdsContext).includes(sheetId);
  return <View {...getScreenReaderProps(!isOpen)}>{children}</View>;
}

/** The one overlay host. While a sheet is open, a screen reader cannot reach `children`. */
export function SheetHost({ children }: { children: ReactNode }) {
  const [openSheetIds, setOpenSheetIds] = useState<string[]>([]);

  // `accessibilityViewIsModal` on a sheet would hide only its own siblings, and only on iOS.
  return (
    <SetOpenSheetIdsContext value={setOpenSheetIds}>
      <OpenSheetIdsContext value={openSheetIds}>
        <BottomSheetModalProvider>
          <View className="flex-1" {...getScreenReaderProps(openSheetIds.length > 0)}>
            {children}
          </View>
        </BottomSheetModalProvider>
      </OpenSheetIdsContext>
    </SetOpenSheetIdsContext>
  );
}
