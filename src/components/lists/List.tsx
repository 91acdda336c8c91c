import { FlatList, type FlatListProps } from 'react-native';

import { useBottomSpacing } from '../layout/useBottomSpacing';

const END_PADDING = 28;

type Props<Item> = Omit<FlatListProps<Item>, 'contentContainerStyle'> & {
  /** Adds a gutter around the items and a gap between them. */
  hasCards?: boolean;
};

/** The virtualised body of a screen, clear of the system bars and the raised tab button. */
export function List<Item>({ hasCards = false, ...props }: Props<Item>) {
  const { bottomInset } = useBottomSpacing();
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      tabIndex={0}
      windowSize={7}
      contentContainerStyle={{
        flexGrow: 1,
        paddingBottom: bottomInset + END_PADDING,
        ...(hasCards && { paddingHorizontal: 12, paddingTop: 12, gap: 8 }),
      }}
      {...props}
    />
  );
}
