import { Button } from "./Button";
import { OptionListSheet, type OptionListProps } from "./OptionListSheet";

type MultiOptionSheetProps<Value> = Omit<OptionListProps<Value>, "action" | "footer"> & {
  selectedValues: readonly Value[];
  /** Called at each tap, with the whole selection. */
  onChange: (values: Value[]) => void;
};

export function MultiOptionSheet<Value>({ onChange, ...props }: MultiOptionSheetProps<Value>) {
  const { selectedValues, onClose } = props;

  function toggleValue(value: Value) {
    onChange(
      selectedValues.includes(value)
        ? selectedValues.filter((other) => other !== value)
        : [...selectedValues, value],
    );
  }

  return (
    <OptionListSheet
      {...props}
      optionRole="checkbox"
      onOptionPress={toggleValue}
      action={
        selectedValues.length > 0 ? { label: "Clear", onPress: () => onChange([]) } : undefined
      }
      footer={<Button label="Done" onPress={onClose} />}
    />
  );
}
