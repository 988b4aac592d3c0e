import { toggleValue } from "@/utils/arrays";

import { Button } from "./Button";
import { OptionListSheet, type OptionListProps } from "./OptionListSheet";

type MultiOptionSheetProps<Value> = Omit<OptionListProps<Value>, "action" | "footer"> & {
  selectedValues: readonly Value[];
  /** Called at each tap, with the whole selection. */
  onChange: (values: Value[]) => void;
};

export function MultiOptionSheet<Value>({ onChange, ...props }: MultiOptionSheetProps<Value>) {
  const { selectedValues, onClose } = props;

  return (
    <OptionListSheet
      {...props}
      optionRole="checkbox"
      onOptionPress={(value) => onChange(toggleValue(selectedValues, value))}
      action={
        selectedValues.length > 0 ? { label: "Clear", onPress: () => onChange([]) } : undefined
      }
      footer={<Button label="Done" onPress={onClose} />}
    />
  );
}
