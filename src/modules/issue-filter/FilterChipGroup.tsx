import { Chip } from "@/components/Chip";
import type { Option } from "@/components/OptionSheet";
import { toggleValue } from "@/utils/arrays";

import { ChipGroup } from "./ChipGroup";

const MAX_CHIP_COUNT = 6;

type FilterChipGroupProps = {
  title: string;
  options: Option<string>[];
  selectedValues: string[];
  onChange: (values: string[]) => void;
  onShowAll: () => void;
};

/** One field's values as chips. A long field shows its first and its chosen values, then "All". */
export function FilterChipGroup({
  title,
  options,
  selectedValues,
  onChange,
  onShowAll,
}: FilterChipGroupProps) {
  if (options.length === 0) return null;

  const isShortened = options.length > MAX_CHIP_COUNT;
  const shownOptions = options.filter(
    ({ value }, index) =>
      !isShortened || index < MAX_CHIP_COUNT - 1 || selectedValues.includes(value),
  );

  return (
    <ChipGroup title={title}>
      {shownOptions.map(({ value, label, leading }) => (
        <Chip
          key={value}
          label={label}
          leading={leading}
          isSelected={selectedValues.includes(value)}
          onPress={() => onChange(toggleValue(selectedValues, value))}
        />
      ))}
      {isShortened && <Chip label={`All ${options.length}`} tone="primary" onPress={onShowAll} />}
    </ChipGroup>
  );
}
