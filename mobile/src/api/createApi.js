import { createAccountRequests } from "./accountRequests.js";
import { createHouseholdRequests } from "./householdRequests.js";
import { createHttpClient } from "./httpClient.js";

export function createApi({ baseUrl, tokenStore, timeoutMs }) {
  const httpClient = createHttpClient({ baseUrl, tokenStore, timeoutMs });
  return { ...createAccountRequests(httpClient), ...createHouseholdRequests(httpClient) };
}
