/** The fake server's tables, and the queries that several routes share. */
export function createDatabase(clock) {
  const households = new Set();
  let sequenceNumber = 0;

  const isInFuture = (instant) => instant !== null && new Date(instant) > clock.getNow();

  function serializeHousehold({ id, ownerUserId, proExpiresAt, createdAt, members }) {
    return {
      id,
      ownerUserId,
      proActive: isInFuture(proExpiresAt),
      proExpiresAt,
      createdAt,
      members: members.map(({ user, role, joinedAt }) => ({
        userId: user.id,
        displayName: user.displayName,
        role,
        joinedAt,
      })),
    };
  }

  function findHouseholdOfUser(user) {
    return [...households].find(({ members }) => members.some((member) => member.user === user));
  }

  return {
    households,
    usersByEmail: new Map(),
    usersByToken: new Map(),
    loginCodesByEmail: new Map(),
    isInFuture,
    serializeHousehold,
    findHouseholdOfUser,
    getInstant: (offsetMs = 0) => new Date(clock.getNow().getTime() + offsetMs).toISOString(),
    getNextSequenceNumber() {
      sequenceNumber += 1;
      return sequenceNumber;
    },
    deleteMember(household, userId) {
      household.members = household.members.filter((member) => member.user.id !== userId);
    },
  };
}
