export function createHouseholdRequests(httpClient) {
  return {
    createHousehold: ({ changes }) => httpClient.post("/households", { changes }),
    joinHousehold: ({ code }) => httpClient.post("/households/join", { code }),
    getHousehold: (householdId) => httpClient.get(`/households/${householdId}`),
    createInvite: (householdId) => httpClient.post(`/households/${householdId}/invites`),
    activatePro: (householdId, { store, receipt }) =>
      httpClient.post(`/households/${householdId}/pro`, { store, receipt }),
    leaveHousehold: (householdId) => httpClient.post(`/households/${householdId}/leave`),
    removeMember: (householdId, userId) =>
      httpClient.delete(`/households/${householdId}/members/${userId}`),
    deleteHousehold: (householdId) => httpClient.delete(`/households/${householdId}`),
    syncRecords: ({ since, changes }) => httpClient.post("/sync", { since, changes }),
  };
}
