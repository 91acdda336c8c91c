import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import type { Choice } from '../overlays/ChoiceSheet';
import { Text } from '../Text';

type Props<Value> = { choices: Choice<Value>[]; value: Value; onChange: (value: Value) => void };

/** For two or three choices with short labels. */
export function SegmentedControl<Value>({ choices, value, onChange }: Props<Value>) {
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
              'min-h-11 flex-1 items-center justify-center rounded-[10px] border px-2 py-1 active:opacity-70',
              isSelected ? 'border-pressed bg-surface' : 'border-transparent',
            )}
          >
            <Text
              variant="small"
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
