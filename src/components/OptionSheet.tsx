import { OptionListSheet, type OptionListProps } from "./OptionListSheet";

export type { Option } from "./OptionListSheet";

type OptionSheetProps<Value> = OptionListProps<Value> & {
  selectedValue?: Value;
  onSelect: (value: Value) => void;
};

export function OptionSheet<Value>({ selectedValue, onSelect, ...props }: OptionSheetProps<Value>) {
  function selectValue(value: Value) {
    onSelect(value);
    props.onClose();
  }

  return (
    <OptionListSheet
      {...props}
      optionRole="radio"
      selectedValues={[selectedValue]}
      onOptionPress={selectValue}
    />
  );
}
