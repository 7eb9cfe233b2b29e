import {View} from 'react-native';
import {OptionRow} from './OptionRow';

export interface Choice<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface ChoiceGroupProps<Value> {
  accessibilityLabel: string;
  choices: readonly Choice<Value>[];
  selectedValue: Value | undefined;
  onSelect: (value: Value) => void;
  /** Two choices to a row, for short labels. */
  isCompact?: boolean;
}

export function ChoiceGroup<Value>({
  accessibilityLabel,
  choices,
  selectedValue,
  onSelect,
  isCompact = false,
}: ChoiceGroupProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      className={isCompact ? 'flex-row flex-wrap gap-2' : 'gap-2'}
    >
      {choices.map(({value, ...text}) => (
        <OptionRow
          key={String(value)}
          role="radio"
          isChecked={value === selectedValue}
          onPress={() => onSelect(value)}
          className={isCompact ? 'shrink grow basis-[8.5rem]' : ''}
          {...text}
        />
      ))}
    </View>
  );
}
