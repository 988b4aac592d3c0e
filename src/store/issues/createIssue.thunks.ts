import { UNTRACKED } from "@/api/base.api";
import type { Issue, IssuePatch, NewIssue } from "@/api/generated";
import { issuesApi } from "@/api/issues.api";

import type { AppThunk } from "../types";
import { editIssue } from "./issues.thunks";

const { endpoints, util } = issuesApi;

/** Returns the fields of newIssue that storedIssue lacks and can take. */
function getUnsavedFields(storedIssue: Issue, newIssue: NewIssue): IssuePatch {
  const { title, priority, boardId, columnId, typeId, assigneeId } = newIssue;
  // An issue cannot change its project, and the ids of another project do not apply to it.
  const projectFields =
    storedIssue.projectId === newIssue.projectId ? { boardId, columnId, typeId, assigneeId } : {};
  return Object.fromEntries(
    Object.entries({ title, priority, ...projectFields }).filter(
      ([field, value]) => storedIssue[field as keyof Issue] !== value,
    ),
  );
}

/**
 * Rejects with an ApiError. If an earlier attempt with newIssue.id was stored but its reply was
 * lost, the server returns that issue, and the fields edited since then follow as a patch.
 */
export const createIssue =
  (newIssue: NewIssue): AppThunk<Promise<Issue>> =>
  async (dispatch) => {
    const request = endpoints.createIssue.initiate({ newIssue }, UNTRACKED);
    const issue = await dispatch(request).unwrap();
    await dispatch(util.upsertQueryData("getIssue", { id: issue.id }, issue));

    const patch = getUnsavedFields(issue, newIssue);
    if (Object.keys(patch).length > 0) {
      const error = await dispatch(editIssue(issue, patch));
      if (error) throw error;
    }
    return issue;
  };
