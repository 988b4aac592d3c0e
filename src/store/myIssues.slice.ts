import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { IssueSort, StatusCategory } from "@/api/generated";
import {
  countFilterValues,
  EMPTY_FILTER,
  isSameFilter,
  type IssueFilter,
} from "@/utils/issueFilter";
import { foldText } from "@/utils/search";

export type SavedView = { name: string; filter: IssueFilter; sort: IssueSort };

type MyIssuesState = {
  filter: IssueFilter;
  sort: IssueSort;
  /** Kept apart, so that a new filter can open its matches without undoing the user's choice. */
  collapsedSections: { unfiltered: StatusCategory[]; filtered: StatusCategory[] };
  savedViews: SavedView[];
};

const initialState: MyIssuesState = {
  filter: EMPTY_FILTER,
  sort: "dueDate",
  collapsedSections: { unfiltered: ["done"], filtered: [] },
  savedViews: [],
};

export const myIssuesSlice = createSlice({
  name: "myIssues",
  initialState,
  reducers: {
    filterChanged: (state, { payload }: PayloadAction<IssueFilter>) => {
      state.filter = payload;
      state.collapsedSections.filtered = [];
    },
    sortChanged: (state, { payload }: PayloadAction<IssueSort>) => {
      state.sort = payload;
    },
    collapsedSectionsChanged: (state, { payload }: PayloadAction<StatusCategory[]>) => {
      state.collapsedSections[countFilterValues(state.filter) > 0 ? "filtered" : "unfiltered"] =
        payload;
    },
    /** Adds the view, or replaces the one with the same name. */
    viewSaved: (state, { payload }: PayloadAction<SavedView>) => {
      const foldedName = foldText(payload.name);
      const viewIndex = state.savedViews.findIndex((view) => foldText(view.name) === foldedName);
      if (viewIndex === -1) state.savedViews.push(payload);
      else state.savedViews[viewIndex] = payload;
    },
    viewDeleted: (state, { payload: name }: PayloadAction<string>) => {
      state.savedViews = state.savedViews.filter((view) => view.name !== name);
    },
  },
  selectors: {
    selectActiveView: ({ savedViews, filter, sort }) =>
      savedViews.find((view) => view.sort === sort && isSameFilter(view.filter, filter)),
    selectIsCustomized: ({ filter, sort }) =>
      countFilterValues(filter) > 0 || sort !== initialState.sort,
    selectCollapsedSections: ({ collapsedSections, filter }) =>
      countFilterValues(filter) > 0 ? collapsedSections.filtered : collapsedSections.unfiltered,
  },
});

export const { filterChanged, sortChanged, collapsedSectionsChanged, viewSaved, viewDeleted } =
  myIssuesSlice.actions;
export const { selectActiveView, selectCollapsedSections, selectIsCustomized } =
  myIssuesSlice.selectors;
