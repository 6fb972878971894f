import { once } from "node:events";
import { createServer } from "node:http";

const SHUTDOWN_TIMEOUT_MS = 8000;
const IDLE_CHECK_INTERVAL_MS = 50;
// Longer than a load balancer's usual 60 s, so that it never reuses a socket that is closing.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

async function closeServer(server) {
  server.close();
  // close() leaves a keep-alive connection open if a request is still running on it.
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const timeoutTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server, "close");
  clearInterval(idleTimer);
  clearTimeout(timeoutTimer);
}

/** Listens on `port`. `stop()` refuses new connections and waits for running requests. */
export async function startServer(app, { port, host }) {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  await once(server.listen(port, host), "listening");
  return { port: server.address().port, stop: () => closeServer(server) };
}
