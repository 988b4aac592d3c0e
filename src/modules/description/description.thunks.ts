import type { ApiError } from "@/api/errors";
import type { Attachment, Issue } from "@/api/generated";
import { LIMITS } from "@/api/limits.generated";
import { fetchAttachment } from "@/modules/attachments/attachments.thunks";
import { hasExpiringUrl } from "@/modules/attachments/attachmentUrls";
import { descriptionDraftCleared, selectDescriptionDraft } from "@/store/descriptionDrafts.slice";
import { editIssue } from "@/store/issues/issues.thunks";
import type { AppThunk } from "@/store/types";

import { extractImageIds, toEditorHtml } from "./descriptionHtml";

/** Resolves to html with valid image URLs. A draft's images are not among `attachments` yet. */
export const loadEditorHtml =
  (html: string, attachments: Attachment[]): AppThunk<Promise<string>> =>
  async (dispatch, _getState, { adapters }) => {
    const images = await Promise.all(
      extractImageIds(html).map((imageId) => {
        const image = attachments.find(({ id }) => id === imageId);
        if (image && !hasExpiringUrl(image)) return image;
        return dispatch(fetchAttachment(imageId)).catch(() => image);
      }),
    );
    return toEditorHtml(
      html,
      images.filter((image) => image !== undefined),
      adapters.apiUrl,
    );
  };

/** Sends the issue's draft, if it has one. Resolves to the error if the draft is still unsaved. */
export const saveDescriptionDraft =
  (issue: Issue): AppThunk<Promise<ApiError | null>> =>
  async (dispatch, getState) => {
    const html = selectDescriptionDraft(getState(), issue.id)?.html ?? issue.descriptionHtml;
    const isChanged = html !== issue.descriptionHtml;
    if (isChanged && html.length > LIMITS.descriptionLength) {
      const message = `descriptionHtml length ${html.length} exceeds ${LIMITS.descriptionLength}`;
      return { code: "payload_too_large", message };
    }

    const error = isChanged ? await dispatch(editIssue(issue, { descriptionHtml: html })) : null;
    if (!error) dispatch(descriptionDraftCleared(issue.id));
    return error;
  };
