import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

/** One scrolling row of chips that runs from edge to edge of the screen. */
export function ChipRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="items-center gap-2 px-4 py-1"
    >
      {children}
    </ScrollView>
  );
}
