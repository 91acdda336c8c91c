import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAdapters } from '~/hooks/useAdapters';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { FLOATING_SHADOW } from '~/theme/colors';

import { Text } from '../Text';

const DEFAULT_DURATION_MS = 5000;

type Toast = {
  message: string;
  action?: { label: string; onPress: () => void };
  /** Set it to the time that an Undo action stays possible. */
  durationMs?: number;
};

const ShowToastContext = createContext<((toast: Toast) => void) | null>(null);

/** Returns `showToast`. A new toast replaces the current one. */
export function useToast(): (toast: Toast) => void {
  const showToast = useContext(ShowToastContext);
  if (!showToast) throw new Error('useToast must be called within a ToastProvider');
  return showToast;
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const { clock } = useAdapters();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    return clock.startTimer(() => setToast(null), toast.durationMs ?? DEFAULT_DURATION_MS);
  }, [clock, toast]);

  return (
    <ShowToastContext value={setToast}>
      {children}
      {toast && <ToastView toast={toast} onDismiss={() => setToast(null)} />}
    </ShowToastContext>
  );
}

/** At the top, clear of the keyboard and the bottom bars. A tap or a swipe up dismisses it. */
function ToastView({ toast, onDismiss }: { toast: Toast; onDismiss: () => void }) {
  const { top } = useSafeAreaInsets();
  const { message, action } = toast;
  const swipeUp = Gesture.Fling().direction(Directions.UP).runOnJS(true).onStart(onDismiss);
  useAnnouncement(message);

  return (
    <GestureDetector gesture={swipeUp}>
      <Animated.View
        entering={FadeIn}
        exiting={FadeOut}
        style={{ position: 'absolute', top: top + 8, left: 16, right: 16 }}
      >
        <View
          className="min-h-12 flex-row flex-wrap items-center justify-end rounded-xl bg-inverse"
          style={{ boxShadow: FLOATING_SHADOW }}
        >
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={onDismiss}
            className="shrink grow px-4 py-3"
          >
            <Text variant="small" tone="on-inverse">
              {message}
            </Text>
          </Pressable>
          {action && (
            <Pressable
              role="button"
              onPress={() => {
                onDismiss();
                action.onPress();
              }}
              className="min-h-11 shrink justify-center px-4 active:opacity-60"
            >
              <Text variant="small" weight="semibold" tone="inverse-link">
                {action.label}
              </Text>
            </Pressable>
          )}
        </View>
      </Animated.View>
    </GestureDetector>
  );
}
