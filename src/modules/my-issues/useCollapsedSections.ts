import { useState } from "react";

import type { StatusCategory } from "@/api/generated";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { collapsedSectionsChanged, selectCollapsedSections } from "@/store/myIssues.slice";
import { toggleValue } from "@/utils/arrays";

const NO_SECTIONS: StatusCategory[] = [];

/** Each search term starts with all sections open, and leaves the stored choice as it is. */
export function useCollapsedSections(searchTerm: string | undefined) {
  const dispatch = useAppDispatch();
  const storedSections = useAppSelector(selectCollapsedSections);
  const [searchState, setSearchState] = useState({ searchTerm, sections: NO_SECTIONS });
  const searchSections = searchState.searchTerm === searchTerm ? searchState.sections : NO_SECTIONS;
  const collapsedSections = searchTerm ? searchSections : storedSections;

  function toggleSection(statusCategory: StatusCategory) {
    const sections = toggleValue(collapsedSections, statusCategory);
    if (searchTerm) setSearchState({ searchTerm, sections });
    else dispatch(collapsedSectionsChanged(sections));
  }

  return { collapsedSections, toggleSection };
}
