import { generatedApi } from "./generated";

export const timeEntriesApi = generatedApi.enhanceEndpoints({
  endpoints: { listTimeEntries: { providesTags: ["TimeEntryList"] } },
});

export const { useListTimeEntriesQuery } = timeEntriesApi;
