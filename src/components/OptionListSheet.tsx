import { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import Check from "lucide-react-native/icons/check";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { useHaptics } from "@/hooks/useHaptics";
import { useColors } from "@/styles/theme";
import { foldText } from "@/utils/search";

import { useStyles } from "./OptionListSheet.styles";
import { SearchField } from "./SearchField";
import { Sheet } from "./Sheet";
import type { SheetProps } from "./sheetRegistry";
import { SheetRow } from "./SheetRow";
import { Text } from "./Text";

/** More than fit on the tallest phone, so that the sheet has its full height at once. */
const INITIAL_ROW_COUNT = 16;
const MAX_OPTIONS_WITHOUT_SEARCH = 8;

export type Option<Value> = {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
  /** Further text that the search matches, such as a username. */
  keywords?: string;
};

export type OptionListProps<Value> = Pick<
  SheetProps,
  "title" | "subtitle" | "action" | "footer" | "onClose"
> & {
  options: readonly Option<Value>[];
  isSearchable?: boolean;
  emptyMessage?: string;
};

type OptionListSheetProps<Value> = OptionListProps<Value> & {
  optionRole: "radio" | "checkbox";
  selectedValues: readonly (Value | undefined)[];
  onOptionPress: (value: Value) => void;
};

/** The searchable, virtualised list that OptionSheet and MultiOptionSheet share. */
export function OptionListSheet<Value>({
  options,
  optionRole,
  selectedValues,
  onOptionPress,
  isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH,
  emptyMessage = "Nothing to choose from yet.",
  ...sheetProps
}: OptionListSheetProps<Value>) {
  const styles = useStyles();
  const colors = useColors();
  const playHaptic = useHaptics();
  const [search, setSearch] = useState("");
  const term = search.trim();

  function renderOption({ item }: { item: Option<Value> }) {
    const isSelected = selectedValues.includes(item.value);
    const checkbox = (
      <View style={[styles.checkbox, isSelected && styles.checked]}>
        {isSelected && <Check size={15} strokeWidth={3} color={colors.onPrimaryFill} />}
      </View>
    );
    return (
      <SheetRow
        role={optionRole}
        aria-checked={isSelected}
        label={item.label}
        description={item.description}
        leading={item.leading}
        isEmphasized={isSelected}
        trailing={
          optionRole === "checkbox"
            ? checkbox
            : isSelected && <Check size={20} color={colors.primary} />
        }
        onPress={() => {
          playHaptic("selection");
          onOptionPress(item.value);
        }}
      />
    );
  }

  return (
    <Sheet
      {...sheetProps}
      header={
        isSearchable && <SearchField value={search} onChangeText={setSearch} placeholder="Search" />
      }
      renderList={(listProps) => (
        <BottomSheetFlatList
          {...listProps}
          data={filterOptions(options, term)}
          keyExtractor={(option: Option<Value>) => String(option.value)}
          renderItem={renderOption}
          initialNumToRender={INITIAL_ROW_COUNT}
          windowSize={5}
          ListEmptyComponent={
            <Text color="textSecondary" style={styles.empty}>
              {term ? `Nothing matches “${term}”.` : emptyMessage}
            </Text>
          }
        />
      )}
    />
  );
}

function filterOptions<Value>(options: readonly Option<Value>[], term: string) {
  if (term === "") return options;
  const foldedTerm = foldText(term);
  return options.filter(({ label, description = "", keywords = "" }) =>
    foldText(`${label}\n${description}\n${keywords}`).includes(foldedTerm),
  );
}
