import {
  CanceledError,
  create,
  isAxiosError,
  isCancel,
  type AxiosInstance,
  type AxiosRequestConfig,
} from "axios";

export const REQUEST_TIMEOUT_MS = 15_000;

type HttpClientOptions = {
  apiUrl: string;
  getAccessToken: () => string | undefined;
  getUserId: () => string | undefined;
  /** Replaces rejectedToken. Resolves to false if the session has ended. */
  refreshAccessToken: (rejectedToken: string | undefined) => Promise<boolean>;
  onReachabilityChange: (isReachable: boolean) => void;
};

/** False while nobody is signed in: the server then refuses a private request by itself. */
export function isOtherAccount(userId: string | undefined, currentUserId: string | undefined) {
  return userId !== undefined && currentUserId !== undefined && userId !== currentUserId;
}

/** Creates the client that sends the access token, and repeats a request after refreshing it. */
export function createHttpClient(options: HttpClientOptions) {
  const client: AxiosInstance = create({
    baseURL: options.apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // The server reads repeated parameters, not axios's default `name[]` form.
    paramsSerializer: { indexes: null },
  });

  /** One account's reply must not reach the next, and its request must not be repeated as the next. */
  function assertSameAccount({ userId }: AxiosRequestConfig) {
    if (isOtherAccount(userId, options.getUserId())) {
      throw new CanceledError(`userId ${userId} of the request is no longer signed in`);
    }
  }

  client.interceptors.request.use((config) => {
    config.userId = options.getUserId();
    const accessToken = options.getAccessToken();
    if (accessToken) config.headers.setAuthorization(`Bearer ${accessToken}`);
    return config;
  });

  client.interceptors.response.use(
    (response) => {
      options.onReachabilityChange(true);
      assertSameAccount(response.config);
      return response;
    },
    async (error: unknown) => {
      if (isCancel(error) || !isAxiosError(error)) throw error;
      const { config, response } = error;
      options.onReachabilityChange(response !== undefined);
      if (response?.status !== 401 || !config || config.skipTokenRefresh) throw error;

      assertSameAccount(config);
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
    /** The user who was signed in when the request was sent. */
    userId?: string;
  }
}
