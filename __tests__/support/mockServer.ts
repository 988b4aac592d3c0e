import axios, { AxiosError } from "axios";

const HTTP_ERROR = Symbol("httpError");

/** Return one of these from a handler to fail the request. */
export const httpError = (status, code, fields = {}) => ({
  [HTTP_ERROR]: { status, data: { code, message: code, ...fields } },
});
export const networkError = () => ({ [HTTP_ERROR]: undefined });

/** A reply that the test releases later, to observe the state while a request is running. */
export function createDeferredReply() {
  let resolve;
  const promise = new Promise((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

function matchRoute(route, request) {
  const pattern = route.replace(/:(\w+)/g, "(?<$1>[^/]+)");
  const match = new RegExp(`^${pattern}$`).exec(request.route);
  return match && { ...match.groups };
}

/**
 * Answers the requests of every axios client that is created afterwards. A handler is registered for
 * a route such as "GET /issues/:id", receives { params, query, body, headers } and returns the body.
 * The newest handler wins.
 */
export function createMockServer() {
  const handlers = [];
  const server = {
    isOffline: false,
    requests: [],
    on: (route, handler) => void handlers.unshift({ route, handler }),
    getRequests: (route) => server.requests.filter((request) => matchRoute(route, request)),
  };

  axios.defaults.adapter = async (config) => {
    const request = {
      route: `${config.method.toUpperCase()} ${config.url}`,
      query: config.params ?? {},
      body: typeof config.data === "string" ? JSON.parse(config.data) : config.data,
      headers: config.headers,
      config,
    };
    server.requests.push(request);
    const { route, handler } = handlers.find((entry) => matchRoute(entry.route, request)) ?? {};
    if (!handler) console.error(`mockServer has no handler for ${request.route}`);

    const data = server.isOffline
      ? networkError()
      : await handler({ ...request, params: matchRoute(route, request) });
    if (data?.constructor === Object && HTTP_ERROR in data) {
      throw new AxiosError("Request failed", undefined, config, undefined, data[HTTP_ERROR]);
    }
    // The round trip keeps the store from sharing, and freezing, the test's objects. For
    // a reply without a body, axios gives an empty string.
    const body = data === undefined ? "" : JSON.parse(JSON.stringify(data));
    return { status: 200, headers: {}, config, data: body };
  };
  return server;
}
