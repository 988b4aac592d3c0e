import { create, isAxiosError, isCancel, type AxiosInstance } from "axios";

export const REQUEST_TIMEOUT_MS = 15_000;

type HttpClientOptions = {
  apiUrl: string;
  getAccessToken: () => string | undefined;
  /** Replaces rejectedToken. Resolves to false if the session has ended. */
  refreshAccessToken: (rejectedToken: string | undefined) => Promise<boolean>;
  onReachabilityChange: (isReachable: boolean) => void;
};

/** Creates the client that sends the access token, and repeats a request after refreshing it. */
export function createHttpClient(options: HttpClientOptions) {
  const client: AxiosInstance = create({
    baseURL: options.apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // The server reads repeated parameters, not axios's default `name[]` form.
    paramsSerializer: { indexes: null },
  });

  client.interceptors.request.use((config) => {
    const accessToken = options.getAccessToken();
    if (accessToken) config.headers.setAuthorization(`Bearer ${accessToken}`);
    return config;
  });

  client.interceptors.response.use(
    (response) => {
      options.onReachabilityChange(true);
      return response;
    },
    async (error: unknown) => {
      if (isCancel(error) || !isAxiosError(error)) throw error;
      const { config, response } = error;
      options.onReachabilityChange(response !== undefined);
      if (response?.status !== 401 || !config || config.skipTokenRefresh) throw error;

      const rejectedToken = config.headers.Authorization?.toString().replace("Bearer ", "");
      if (!(await options.refreshAccessToken(rejectedToken))) throw error;
      return client.request({ ...config, skipTokenRefresh: true });
    },
  );

  return client;
}

declare module "axios" {
  interface AxiosRequestConfig {
    /** Treats a 401 as final. Set on the refresh itself and on the repeat that follows it. */
    skipTokenRefresh?: boolean;
  }
}
