import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  type ReactNode,
} from 'react';
import { useFormState } from 'react-hook-form';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { ScrollContent } from '../layout/ScrollContent';

type RevealField = (name: string, anchor: View) => void;

const RevealFieldContext = createContext<RevealField | null>(null);

type Props = { fieldOrder: readonly string[]; children: ReactNode };

/** After a refused submit of the enclosing form, scrolls to the anchor of its first error. */
export function ErrorScrollContent({ fieldOrder, children }: Props) {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const isMotionReduced = useReducedMotion();
  const { errors } = useFormState();
  const firstInvalidName = fieldOrder.find((name) => name in errors);

  const revealField: RevealField = (name, anchor) => {
    if (name !== firstInvalidName || !contentRef.current) return;
    anchor.measureLayout(contentRef.current, (_x, y) =>
      scrollRef.current?.scrollTo({ y, animated: !isMotionReduced }),
    );
  };

  return (
    <ScrollContent ref={scrollRef}>
      <View ref={contentRef} collapsable={false}>
        <RevealFieldContext value={revealField}>{children}</RevealFieldContext>
      </View>
    </ScrollContent>
  );
}

export function ErrorAnchor({ name, children }: { name: string; children: ReactNode }) {
  const revealField = useContext(RevealFieldContext);
  const anchorRef = useRef<View>(null);
  const { submitCount } = useFormState();

  const revealAnchor = useEffectEvent(
    () => anchorRef.current && revealField?.(name, anchorRef.current),
  );
  useEffect(() => {
    if (submitCount > 0) revealAnchor();
  }, [submitCount]);

  return (
    <View ref={anchorRef} collapsable={false}>
      {children}
    </View>
  );
}
