import { realtimeEventReceived } from "../connection.slice";
import type { StartListening } from "../types";
import { selectCommentsQuery } from "./commentCache";
import { refreshComment } from "./comments.thunks";

export function addCommentListeners(startListening: StartListening) {
  startListening({
    actionCreator: realtimeEventReceived,
    effect: async ({ payload: event }, { dispatch, getState }) => {
      if (event.name !== "comment:created" && event.name !== "comment:updated") return;
      const { issueId, commentId } = event.payload;
      // A thread that is not in memory is loaded whole when its issue is opened.
      if (selectCommentsQuery(getState(), issueId).isUninitialized) return;
      await dispatch(refreshComment(issueId, commentId));
    },
  });
}
