import { createSelector } from "@reduxjs/toolkit";

import { projectsApi } from "@/api/projects.api";
import { createCatalog } from "@/utils/catalog";

import type { RootState } from "./types";

export const selectProjectsQuery = projectsApi.endpoints.listProjects.select();

/** Empty until the projects have been loaded or restored. */
export const selectCatalog = createSelector(
  (state: RootState) => selectProjectsQuery(state).data,
  (projects) => createCatalog(projects?.items ?? []),
);
