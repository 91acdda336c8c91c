import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import { useIsNarrowLayout } from '~/hooks/useIsNarrowLayout';

import type { Choice } from '../overlays/ChoiceSheet';
import { Text } from '../Text';

type Props<Value> = { choices: Choice<Value>[]; value: Value; onChange: (value: Value) => void };

/** For two or three choices with short labels. In a narrow layout, a longer label gets more width. */
export function SegmentedControl<Value>({ choices, value, onChange }: Props<Value>) {
  const isNarrow = useIsNarrowLayout();
  return (
    <View role="tablist" className="flex-row rounded-xl bg-inset p-0.5">
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Pressable
            key={choice.label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(choice.value)}
            className={clsx(
              'min-h-11 items-center justify-center rounded-[10px] border py-1 active:opacity-70',
              isNarrow ? 'shrink grow px-1' : 'flex-1 px-2',
              isSelected ? 'border-pressed bg-surface' : 'border-transparent',
            )}
          >
            <Text
              variant={isNarrow ? 'caption' : 'small'}
              weight={isSelected ? 'semibold' : 'regular'}
              tone={isSelected ? 'primary' : 'muted'}
              className="text-center"
            >
              {choice.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
