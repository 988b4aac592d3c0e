import Users from "lucide-react-native/icons/users";
import { useMemo } from "react";
import { View } from "react-native";

import { useCurrentUser } from "@/hooks/useCurrentUser";
import { createFilterOptions } from "@/modules/issue-filter/filterOptions";
import { selectCatalog } from "@/store/catalog.selectors";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { filterChanged } from "@/store/myIssues.slice";
import { useColors } from "@/styles/theme";
import type { IssueFilter } from "@/utils/issueFilter";

import { ANYONE, resolveAnyoneConflict } from "./myIssuesQuery";

/** The props that the filter sheet and the chips of My Issues share. */
export function useMyIssuesFilter() {
  const colors = useColors();
  const dispatch = useAppDispatch();
  const userId = useCurrentUser().id;
  const catalog = useAppSelector(selectCatalog);
  const filter = useAppSelector((state) => state.myIssues.filter);

  const options = useMemo(() => {
    const fieldOptions = createFilterOptions(catalog, userId);
    const leading = (
      <View style={{ paddingHorizontal: 4 }}>
        <Users size={20} color={colors.textSecondary} />
      </View>
    );
    const anyoneOption = { value: ANYONE, label: "Anyone", leading };
    return { ...fieldOptions, assigneeId: [anyoneOption, ...fieldOptions.assigneeId] };
  }, [catalog, colors, userId]);

  function changeFilter(nextFilter: IssueFilter) {
    dispatch(filterChanged(resolveAnyoneConflict(nextFilter)));
  }

  return { filter, options, onChange: changeFilter };
}
