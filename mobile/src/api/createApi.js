import { createAccountRequests } from "./accountRequests.js";
import { createHouseholdRequests } from "./householdRequests.js";
import { createHttpClient } from "./httpClient.js";

export function createApi({ baseUrl, tokenStore }) {
  const httpClient = createHttpClient({ baseUrl, tokenStore });
  return { ...createAccountRequests(httpClient), ...createHouseholdRequests(httpClient) };
}
