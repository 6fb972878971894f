import { create as createAxios, isAxiosError } from "axios";
import { ApiError } from "./ApiError.js";

const REQUEST_TIMEOUT_MS = 15_000;

// The axios error is not kept as `cause`, because its config holds the session token.
function convertToApiError({ response, message }) {
  if (!response?.status) return new ApiError({ status: 0, code: "unreachable", message });
  const retryAfterSeconds = Number(response.headers["retry-after"]);
  return new ApiError({
    status: response.status,
    // A proxy's error page has no code.
    code: response.data?.code ?? "serviceUnavailable",
    message: response.data?.message,
    retryAfterMs: retryAfterSeconds > 0 ? retryAfterSeconds * 1000 : null,
  });
}

function getResponseBody({ status, data }) {
  if (status === 204) return undefined;
  // A proxy's page with status 200 would otherwise read as an account without a household.
  if (typeof data !== "object") throw new ApiError({ status, code: "serviceUnavailable" });
  return data;
}

/** An axios instance whose requests resolve to the response body and reject with ApiError. */
export function createHttpClient({ baseUrl, tokenStore }) {
  const httpClient = createAxios({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });

  httpClient.interceptors.request.use(async (config) => {
    const token = await tokenStore.getToken();
    if (token) config.headers.Authorization = `Bearer ${token}`;
    return config;
  });
  httpClient.interceptors.response.use(getResponseBody, (error) =>
    Promise.reject(isAxiosError(error) ? convertToApiError(error) : error),
  );

  return httpClient;
}
