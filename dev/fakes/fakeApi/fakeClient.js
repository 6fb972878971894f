import { createApiError } from "./errors.js";

/**
 * One device's `services.api` on a fake server. In the controls, `method` is an API method name and
 * `code` an API error code such as "unreachable", "internalError" or "proRequired".
 */
export function createFakeApi({ server, tokenStore, network }) {
  const calls = [];
  const interceptors = [];
  let delayMs = 0;
  let failureCode = null;

  async function sendRequest(method, args) {
    const token = await tokenStore.getToken();
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (!network.isOnline()) throw createApiError("unreachable");
    if (failureCode) throw createApiError(failureCode);
    return server.handleRequest({ method, args, token });
  }

  async function callMethod(method, args) {
    calls.push({ method, args });
    const index = interceptors.findIndex((interceptor) => interceptor.method === method);
    if (index === -1) return sendRequest(method, args);
    const [{ handleCall }] = interceptors.splice(index, 1);
    return handleCall(() => sendRequest(method, args), ...args);
  }

  /** Answers one call with `handleCall(sendToServer, ...args)`. Interceptors apply in order. */
  function interceptNext(method, handleCall) {
    interceptors.push({ method, handleCall });
  }

  return {
    ...Object.fromEntries(
      server.methods.map((method) => [method, (...args) => callMethod(method, args)]),
    ),

    calls,
    interceptNext,
    setDelay(nextDelayMs) {
      delayMs = nextDelayMs;
    },
    failNext(method, code = "unreachable", { retryAfterMs } = {}) {
      interceptNext(method, () => Promise.reject(createApiError(code, retryAfterMs)));
    },
    /** The server handles the request, and the device sees a timeout. */
    dropNextResponse(method) {
      interceptNext(method, async (sendToServer) => {
        await sendToServer();
        throw createApiError("unreachable");
      });
    },
    failAll(code = "unreachable") {
      failureCode = code;
    },
    stopFailing() {
      failureCode = null;
    },
  };
}
