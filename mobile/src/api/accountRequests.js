export function createAccountRequests(httpClient) {
  return {
    requestLoginCode: ({ email, language }) =>
      httpClient.post("/auth/request", { email, language }),
    verifyLoginCode: ({ email, code }) => httpClient.post("/auth/verify", { email, code }),
    logOut: () => httpClient.post("/auth/logout"),
    getAccount: () => httpClient.get("/me"),
    updateAccount: ({ displayName }) => httpClient.patch("/me", { displayName }),
    deleteAccount: () => httpClient.delete("/me"),
  };
}
