/** The sub-path under which the dev proxy serves the API. */
export const API_PATH = "/api";

/** The localStorage key of the preview's token storage. */
export const PREVIEW_SESSION_KEY = "tessera.session";
