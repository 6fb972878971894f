import { once } from "node:events";
import { createServer } from "node:net";
import { onTestFinished } from "vitest";
import { createApp } from "../src/app.js";
import { startServer } from "../src/server.js";

const HOST = "127.0.0.1";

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
