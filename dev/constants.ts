/** The sub-path under which the dev proxy serves the API. */
export const API_PATH = "/api";

/** The localStorage key of the preview's token storage. */
export const PREVIEW_SESSION_KEY = "tessera.session";

/** While localStorage holds this key, the preview's camera and photo library deny access. */
export const PREVIEW_MEDIA_DENIED_KEY = "tessera.preview.isMediaDenied";
