import { EventEmitter, once } from "node:events";
import { expect, test } from "vitest";
import { startServer } from "./server.js";

test("stop lets a running request finish", async () => {
  const requests = new EventEmitter();
  const handleRequest = (request, response) => requests.emit("request", response);
  const server = await startServer(handleRequest, { port: 0, host: "127.0.0.1" });
  const clientResponse = fetch(`http://127.0.0.1:${server.port}`);
  const [serverResponse] = await once(requests, "request");
  const shutdown = server.stop();
  setImmediate(() => serverResponse.end("finished"));
  await shutdown;
  expect(await (await clientResponse).text()).toBe("finished");
});
