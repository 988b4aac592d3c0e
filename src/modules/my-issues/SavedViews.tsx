import Bookmark from "lucide-react-native/icons/bookmark";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";

import { Chip } from "@/components/Chip";
import { ChipGroup } from "@/modules/issue-filter/ChipGroup";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import {
  filterChanged,
  selectActiveView,
  selectIsCustomized,
  sortChanged,
  viewDeleted,
  viewSaved,
  type SavedView,
} from "@/store/myIssues.slice";
import { useColors } from "@/styles/theme";
import { showToast } from "@/utils/toast";

import { SaveViewSheet } from "./SaveViewSheet";

/** Applies, saves and deletes named combinations of filter and sort. */
export function SavedViews() {
  const colors = useColors();
  const dispatch = useAppDispatch();
  const savedViews = useAppSelector((state) => state.myIssues.savedViews);
  const activeView = useAppSelector(selectActiveView);
  const isCustomized = useAppSelector(selectIsCustomized);
  const [isNaming, setIsNaming] = useState(false);

  function applyView({ filter, sort }: SavedView) {
    dispatch(filterChanged(filter));
    dispatch(sortChanged(sort));
  }

  function deleteView(view: SavedView) {
    dispatch(viewDeleted(view.name));
    showToast({
      message: `“${view.name}” deleted`,
      action: { label: "Undo", onPress: () => dispatch(viewSaved(view)) },
    });
  }

  return (
    <ChipGroup title="Saved views">
      {savedViews.map((view) => (
        <Chip
          key={view.name}
          label={view.name}
          leading={
            <Bookmark
              size={16}
              color={view === activeView ? colors.primary : colors.textSecondary}
            />
          }
          isSelected={view === activeView}
          onPress={() => applyView(view)}
        />
      ))}
      {activeView ? (
        <Chip
          label="Delete view"
          tone="danger"
          leading={<Trash size={16} color={colors.danger} />}
          onPress={() => deleteView(activeView)}
        />
      ) : (
        <Chip
          label="Save this view"
          leading={<Plus size={16} color={colors.primary} />}
          isDisabled={!isCustomized}
          onPress={() => setIsNaming(true)}
        />
      )}
      {isNaming && <SaveViewSheet onClose={() => setIsNaming(false)} />}
    </ChipGroup>
  );
}
