import type {Hue} from '@michikusa/core/brand/palette';
import {useState} from 'react';
import {ListRow} from '../cards/ListRow';
import {type Choice, ChoiceGroup} from './ChoiceGroup';
import {Sheet} from '../sheets/Sheet';
import type {Icon} from 'iconsax-react-nativejs';

interface ChoiceRowProps<Value> {
  title: string;
  icon: Icon;
  hue: Hue;
  choices: Choice<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => unknown;
}

/** A row that shows the selected choice, and opens a sheet to change it. */
export function ChoiceRow<Value>({
  title,
  icon,
  hue,
  choices,
  selectedValue,
  onSelect,
}: ChoiceRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = choices.find(
    choice => choice.value === selectedValue,
  )?.label;

  function selectValue(value: Value) {
    setIsOpen(false);
    onSelect(value);
  }

  return (
    <>
      <ListRow
        icon={icon}
        hue={hue}
        title={title}
        subtitle={selectedLabel}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <ChoiceGroup
          accessibilityLabel={title}
          choices={choices}
          selectedValue={selectedValue}
          onSelect={selectValue}
        />
      </Sheet>
    </>
  );
}
