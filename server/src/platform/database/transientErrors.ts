// SQLSTATE: connection exception, deadlock, too many connections, shutdown. Then the socket's own errors.
const transientCodePattern =
  /^(08...|40P01|53300|57P0.|ECONNREFUSED|ECONNRESET|EHOSTUNREACH|EPIPE|ETIMEDOUT)$/;
// pg gives these failures no code, or for a missing Unix socket only ENOENT.
const transientMessagePattern =
  /Connection terminated|not queryable|timeout exceeded when trying to connect|^connect ENOENT/;

/** Returns whether the same request may succeed once PostgreSQL is available again. */
export function isTransientDatabaseError({
  code = '',
  message = '',
}: {
  code?: string;
  message?: string;
}): boolean {
  return transientCodePattern.test(code) || transientMessagePattern.test(message);
}
