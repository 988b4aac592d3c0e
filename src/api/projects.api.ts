import { generatedApi } from "./generated";

export const projectsApi = generatedApi.enhanceEndpoints({
  endpoints: { listProjects: { providesTags: ["Project"] } },
});

export const { useListProjectsQuery } = projectsApi;
