import { ScrollView, View } from "react-native";

import { ActionLink } from "@/components/ActionLink";
import { Chip } from "@/components/Chip";
import { toggleValue } from "@/utils/arrays";
import {
  countFilterValues,
  EMPTY_FILTER,
  FILTER_FIELDS,
  type IssueFilter,
} from "@/utils/issueFilter";

import { useStyles } from "./ActiveFilterChips.styles";
import { FILTER_FIELD_LABELS, getValueLabel, type FilterOptions } from "./filterOptions";

type ActiveFilterChipsProps = {
  filter: IssueFilter;
  options: FilterOptions;
  onChange: (filter: IssueFilter) => void;
};

/** One removable chip for each chosen value. Renders nothing for an empty filter. */
export function ActiveFilterChips({ filter, options, onChange }: ActiveFilterChipsProps) {
  const styles = useStyles();
  if (countFilterValues(filter) === 0) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      {FILTER_FIELDS.flatMap((field) =>
        filter[field].map((value) => (
          <Chip
            key={`${field}:${value}`}
            label={`${FILTER_FIELD_LABELS[field]}: ${getValueLabel(options, field, value)}`}
            onRemove={() => onChange({ ...filter, [field]: toggleValue(filter[field], value) })}
          />
        )),
      )}
      <View style={styles.clear}>
        <ActionLink
          label="Clear"
          accessibilityLabel="Clear filters"
          variant="chipStrong"
          onPress={() => onChange(EMPTY_FILTER)}
        />
      </View>
    </ScrollView>
  );
}
