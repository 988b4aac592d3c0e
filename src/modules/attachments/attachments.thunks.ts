import { attachmentsApi } from "@/api/attachments.api";
import { describeError } from "@/api/errors";
import type { Attachment } from "@/api/generated";
import { selectIsOffline } from "@/store/connection.slice";
import type { AppThunk } from "@/store/types";
import { openUrl } from "@/utils/openUrl";
import { showToast } from "@/utils/toast";

import { hasExpiringUrl, toAbsoluteUrl } from "./attachmentUrls";

/** Resolves to the attachment with newly signed URLs. */
export const fetchAttachment =
  (id: string): AppThunk<Promise<Attachment>> =>
  (dispatch) => {
    const options = { subscribe: false, forceRefetch: true };
    return dispatch(attachmentsApi.endpoints.getAttachment.initiate({ id }, options)).unwrap();
  };

/** Hands the file to the system, which shows or downloads it. */
export const openFile =
  (attachment: Attachment): AppThunk<Promise<void>> =>
  async (dispatch, getState, { adapters }) => {
    if (selectIsOffline(getState())) {
      return showToast({ message: "You’re offline. Connect to open this file." });
    }
    try {
      const { url } = hasExpiringUrl(attachment)
        ? await dispatch(fetchAttachment(attachment.id))
        : attachment;
      await openUrl(toAbsoluteUrl(adapters.apiUrl, url));
    } catch (error) {
      showToast({ message: `Couldn’t open the file. ${describeError(error)}`, tone: "error" });
    }
  };
