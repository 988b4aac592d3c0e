import { generatedApi, type NotificationPage } from "./generated";

export const notificationsApi = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    listNotificationPages: build.infiniteQuery<NotificationPage, void, string | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (lastPage) => lastPage.nextCursor,
      },
      query: ({ pageParam }) => ({ url: "/notifications", params: { cursor: pageParam } }),
    }),
  }),
});

export const { useGetNotificationPrefsQuery, useListNotificationPagesInfiniteQuery } =
  notificationsApi;
