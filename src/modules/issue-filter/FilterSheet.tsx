import { useState, type ReactNode } from "react";

import { LIMITS } from "@/api/limits.generated";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { MultiOptionSheet } from "@/components/MultiOptionSheet";
import { Sheet } from "@/components/Sheet";
import { useHaptics } from "@/hooks/useHaptics";
import { EMPTY_FILTER, type FilterField, type IssueFilter } from "@/utils/issueFilter";
import { formatCount } from "@/utils/plural";
import { showToast } from "@/utils/toast";

import { FilterChipGroup } from "./FilterChipGroup";
import { FILTER_FIELD_LABELS, getValueLabel, type FilterOptions } from "./filterOptions";

const CHIP_FIELDS = ["priority", "labelName", "typeName", "columnName"] as const;
const USER_FIELDS = ["assigneeId", "reporterId"] as const;

type FilterSheetProps = {
  filter: IssueFilter;
  options: FilterOptions;
  /** The number of issues that filter leaves, or undefined while it is unknown. */
  matchCount: number | undefined;
  /** Whose issues the list shows when no assignee is chosen. */
  defaultAssigneeLabel?: string;
  /** Shown above the fields. */
  children?: ReactNode;
  /** Called at each tap: the list behind the sheet follows the filter as it changes. */
  onChange: (filter: IssueFilter) => void;
  onClose: () => void;
};

export function FilterSheet({
  filter,
  options,
  matchCount,
  defaultAssigneeLabel = "Anyone",
  children,
  onChange,
  onClose,
}: FilterSheetProps) {
  const playHaptic = useHaptics();
  const [listedField, setListedField] = useState<FilterField | null>(null);

  function changeField(field: FilterField, values: string[]) {
    if (values.length > LIMITS.filterValueCount) {
      showToast({ message: `You can choose up to ${LIMITS.filterValueCount} values.` });
    } else {
      onChange({ ...filter, [field]: values });
    }
  }

  function describeUsers(field: (typeof USER_FIELDS)[number]) {
    const [firstValue, ...otherValues] = filter[field];
    if (!firstValue) return field === "assigneeId" ? defaultAssigneeLabel : "Anyone";
    const firstLabel = getValueLabel(options, field, firstValue);
    return otherValues.length === 0 ? firstLabel : `${firstLabel} +${otherValues.length}`;
  }

  const buttonLabel = `Show ${matchCount === undefined ? "issues" : formatCount(matchCount, "issue")}`;

  return (
    <>
      <Sheet
        title="Filter"
        action={{ label: "Reset", onPress: () => onChange(EMPTY_FILTER) }}
        footer={<Button label={buttonLabel} onPress={onClose} />}
        onClose={onClose}
      >
        {children}
        {CHIP_FIELDS.map((field) => (
          <FilterChipGroup
            key={field}
            title={FILTER_FIELD_LABELS[field]}
            options={options[field]}
            selectedValues={filter[field]}
            onChange={(values) => {
              playHaptic("selection");
              changeField(field, values);
            }}
            onShowAll={() => setListedField(field)}
          />
        ))}
        <Card>
          {USER_FIELDS.map((field) => (
            <ListRow
              key={field}
              label={FILTER_FIELD_LABELS[field]}
              value={describeUsers(field)}
              onPress={() => setListedField(field)}
            />
          ))}
        </Card>
      </Sheet>
      {listedField && (
        <MultiOptionSheet<string>
          title={FILTER_FIELD_LABELS[listedField]}
          subtitle={
            listedField === "assigneeId" ? `Showing: ${describeUsers(listedField)}` : undefined
          }
          options={options[listedField]}
          selectedValues={filter[listedField]}
          onChange={(values) => changeField(listedField, values)}
          onClose={() => setListedField(null)}
        />
      )}
    </>
  );
}
