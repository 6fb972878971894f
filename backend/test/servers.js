import { once } from "node:events";
import { connect, createServer } from "node:net";
import { onTestFinished } from "vitest";
import { createApp } from "../src/app.js";
import { startServer } from "../src/server.js";

const HOST = "127.0.0.1";
const DEFAULT_POSTGRES_PORT = 5432;

/** Serves `app` on loopback until the current test ends, and returns its URL. */
export async function serveApp(app) {
  const server = await startServer(app, { port: 0, host: HOST });
  onTestFinished(server.stop);
  return `http://${HOST}:${server.port}`;
}

/** Starts another instance on the database of `backend`, with some dependencies replaced. */
export async function startInstance(backend, overrides = {}) {
  const dependencies = { ...backend, ...overrides };
  return { ...dependencies, url: await serveApp(createApp(dependencies)) };
}

async function startTcpServer(handleSocket) {
  const server = createServer(handleSocket);
  await once(server.listen(0, HOST), "listening");
  onTestFinished(() => once(server.close(), "close"));
  return `${HOST}:${server.address().port}`;
}

/** Returns the "host:port" of a server that closes every connection at once. */
export const startFailingServer = () => startTcpServer((socket) => socket.destroy());

/** Returns the "host:port" of a server that accepts connections and never responds. */
export const startUnresponsiveServer = () => startTcpServer((socket) => socket.resume());

/** Forwards connections to `databaseUrl`. After `discardRequests()`, the open ones get no response. */
export async function startDatabaseProxy(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const clientSockets = [];
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = await startTcpServer((clientSocket) => {
    const databaseSocket = connect(port || DEFAULT_POSTGRES_PORT, hostname);
    clientSocket.pipe(databaseSocket).pipe(clientSocket);
    clientSocket.on("close", () => databaseSocket.destroy());
    clientSockets.push(clientSocket);
  });
  return {
    databaseUrl: proxyUrl.href,
    discardRequests: () => clientSockets.forEach((socket) => socket.unpipe().resume()),
  };
}
