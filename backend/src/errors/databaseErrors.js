const UNIQUE_VIOLATION_CODE = "23505";

// SQLSTATE classes: connection exception, transaction rollback, insufficient resources, object not
// in prerequisite state, and operator intervention.
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|55|57)\w{3}$/;
const SOCKET_ERROR_CODE_PATTERN = /^E(CONN\w+|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|\w+UNREACH)$/;
// pg and knex set no code when a connection is lost, or when connecting or the pool times out.
const CONNECTION_MESSAGE_PATTERN =
  /Connection terminated|not queryable|timeout expired|Timeout acquiring/;

export function isUniqueViolation(error) {
  return error.code === UNIQUE_VIOLATION_CODE;
}

/** True if the same query can succeed later. */
export function isTransientDatabaseError(error) {
  return (
    TRANSIENT_SQLSTATE_PATTERN.test(error.code) ||
    SOCKET_ERROR_CODE_PATTERN.test(error.code) ||
    CONNECTION_MESSAGE_PATTERN.test(error.message)
  );
}
