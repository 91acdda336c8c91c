import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '~/hooks/useBackButton';

import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { SheetContent, useSheetRegistration } from './SheetHost';
import { SHEET_LAYER_STYLE, SheetBackdrop, SheetBackground, SheetHandle } from './SheetParts';

const MAX_HEIGHT_FRACTION = 0.88;

export type SheetProps = {
  isOpen: boolean;
  onClose: () => void;
  /** Without it, the content must leave the top right corner to the close button. */
  title?: string;
};

type Props = SheetProps & { children: ReactNode; className?: string };

/**
 * A draggable bottom sheet as tall as its content, which scrolls when it is long. It is hidden while
 * another screen is on top. Text input belongs on a screen, where the keyboard has room.
 */
export function Sheet({ isOpen, ...props }: Props) {
  const isFocused = useIsFocused();
  return isOpen && isFocused ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ onClose, title, children, className }: Omit<Props, 'isOpen'>) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(false);
  useBackButton(onClose);
  const sheetId = useSheetRegistration();

  useEffect(() => {
    isMountedRef.current = true;
    Keyboard.dismiss();
    modalRef.current?.present();
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  // The modal also reports the end of its exit animation, when another sheet may be open already.
  const handleDismiss = () => {
    if (isMountedRef.current) onClose();
  };

  const closeButton = <IconButton icon="close" label={t('common.close')} onPress={onClose} />;

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      maxDynamicContentSize={height * MAX_HEIGHT_FRACTION}
      containerStyle={SHEET_LAYER_STYLE}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <BottomSheetScrollView
        onAccessibilityEscape={onClose}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: bottom + 12 }}
      >
        <SheetContent sheetId={sheetId}>
          {title !== undefined && (
            <View className="flex-row items-center gap-2 pb-1 pl-4 pr-2">
              <Text role="heading" variant="heading" className="flex-1">
                {title}
              </Text>
              {closeButton}
            </View>
          )}
          <View className={className}>{children}</View>
          {title === undefined && <View className="absolute right-2 top-0">{closeButton}</View>}
        </SheetContent>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
