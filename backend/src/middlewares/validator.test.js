import { gzipSync } from "node:zlib";
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, SYNC_BATCH_SIZE } from "@hopperwise/core";
import { buildReading, buildSupplier } from "@hopperwise/core/test/builders.js";
import * as fc from "fast-check";
import { beforeAll, describe, expect, test } from "vitest";
import { createOwner, formatOutcome, postSync, syncRecords } from "../../test/apiClient.js";
import { buildReadings } from "../../test/records.js";
import { setUpTestBackend } from "../../test/setUpTestBackend.js";

const VALID_BODY_BY_ROUTE = {
  "POST /auth/request": { email: "upstairs@example.com", language: "en" },
  "POST /auth/verify": { email: "upstairs@example.com", code: "123456" },
  "PATCH /me": { displayName: "Upstairs" },
  "POST /households": { changes: [] },
  "POST /households/join": { code: "AAAAAAAA" },
  "POST /households/:id/pro": { store: "appStore", receipt: "receipt" },
  "POST /sync": { since: null, changes: [] },
};
const OVERSIZED_JSON = JSON.stringify({ padding: "x".repeat(6 * 1024 * 1024) });
const PROPERTY_OPTIONS = { seed: 1, numRuns: 40 };
const jsonValueArbitrary = fc.jsonValue({ maxDepth: 2, stringUnit: "binary" });

const backend = setUpTestBackend();
let owner;

beforeAll(async () => {
  owner = await createOwner(backend);
});

function buildRequest(route) {
  const [method, path] = route.replace(":id", owner.householdId).split(" ");
  return owner.client[method.toLowerCase()](path).type("json");
}

function sendGzipBody(route, bytes) {
  const request = buildRequest(route).set("Content-Encoding", "gzip");
  return request.serialize((body) => body).send(bytes);
}

describe.each(Object.entries(VALID_BODY_BY_ROUTE))("%s", (route, validBody) => {
  test.each([
    ["no body", undefined],
    ["truncated JSON", '{"email":'],
    ["a JSON array", "[]"],
    ["JSON null", "null"],
    ["missing fields", "{}"],
  ])("returns 400 for %s", async (description, text) => {
    expect(formatOutcome(await buildRequest(route).send(text))).toBe("400 invalidRequest");
  });

  test.each(["text/plain", "application/json; charset=latin1", ";;"])(
    "returns 400 for Content-Type %s",
    async (contentType) => {
      const request = buildRequest(route).set("Content-Type", contentType);
      expect(formatOutcome(await request.send(JSON.stringify(validBody)))).toBe(
        "400 invalidRequest",
      );
    },
  );

  test.each(Object.keys(validBody))("returns 400 for a NUL byte in %s", async (fieldName) => {
    const body = { ...validBody, [fieldName]: `a\0${validBody[fieldName]}` };
    expect(formatOutcome(await buildRequest(route).send(body))).toBe("400 invalidRequest");
  });

  test("returns 413 for a 6 MB body", async () => {
    expect(formatOutcome(await buildRequest(route).send(OVERSIZED_JSON))).toBe(
      "413 requestTooLarge",
    );
  });

  test.each(Object.keys(validBody))("never returns 5xx for any JSON value in %s", (fieldName) => {
    const property = fc.asyncProperty(jsonValueArbitrary, async (value) => {
      const response = await buildRequest(route).send({ ...validBody, [fieldName]: value });
      expect(response.status).toBeLessThan(500);
    });
    return fc.assert(property, PROPERTY_OPTIONS);
  });
});

test.each([
  ["POST /auth/request", "email", "upstairs"],
  ["POST /auth/request", "email", "a@example.com, b@example.com"],
  ["POST /auth/request", "email", "a@example.com\r\nBcc: b@example.com"],
  ["POST /auth/request", "email", "a\u00a0b@example.com"],
  ["POST /auth/request", "email", "\ud800@example.com"],
  ["POST /auth/request", "email", "a@xn--a.example"],
  ["POST /auth/request", "language", "constructor"],
  ["POST /auth/verify", "code", "12345"],
  ["PATCH /me", "displayName", "  "],
  ["PATCH /me", "displayName", "\ud800"],
  ["PATCH /me", "displayName", "x".repeat(MAX_NAME_LENGTH + 1)],
  ["POST /households/:id/pro", "store", "otherStore"],
  ["POST /sync", "since", "2027-01-04T12:00:00.000Z"],
  ["POST /sync", "since", 7],
  ["POST /sync", "changes", {}],
])("%s names %s when it is %j", async (route, fieldName, value) => {
  const body = { ...VALID_BODY_BY_ROUTE[route], [fieldName]: value };
  const response = await buildRequest(route).send(body).expect(400);
  expect(response.body.message).toContain(fieldName);
});

test.each(["-1", "1.5", "99999999999999999999"])(
  "a cursor with revision %s returns 400",
  async (revision) => {
    const since = `v1:${owner.householdId}:${revision}:${revision}:${owner.id}`;
    expect(formatOutcome(await postSync(owner, { since }))).toBe("400 invalidRequest");
  },
);

test.each([
  "GET /households/7",
  "GET /households/%00",
  "GET /households/%E0%A4%A",
  "DELETE /households/null",
  "POST /households/'/leave",
  "DELETE /households/:id/members/7",
  "DELETE /households/:id/members/%00",
])("%s returns 400", async (route) => {
  expect(formatOutcome(await buildRequest(route))).toBe("400 invalidRequest");
});

test("an unknown route returns notFound", async () => {
  expect(formatOutcome(await buildRequest("GET /unknown"))).toBe("404 notFound");
});

describe("POST /sync", () => {
  test("returns 400 for a corrupt gzip body", async () => {
    const response = await sendGzipBody("POST /sync", Buffer.from("not gzip"));
    expect(formatOutcome(response)).toBe("400 invalidRequest");
  });

  test("applies the size limit after decompression", async () => {
    const response = await sendGzipBody("POST /sync", gzipSync(OVERSIZED_JSON));
    expect(formatOutcome(response)).toBe("413 requestTooLarge");
  });

  test("returns 413 for more changes than the batch size", async () => {
    const response = await postSync(owner, { changes: buildReadings(SYNC_BATCH_SIZE + 1) });
    expect(formatOutcome(response)).toBe("413 requestTooLarge");
  });

  test("rejects a deeply nested change without a stack overflow", async () => {
    const nestedJson = "[".repeat(100_000) + "]".repeat(100_000);
    const text = `{"since":null,"changes":[{"type":"reading","id":${nestedJson}}]}`;
    const { body } = await buildRequest("POST /sync").send(text);
    expect(body.rejectedChanges).toMatchObject([{ id: null, code: "invalidRecord" }]);
  });

  test("returns 200 for any JSON value in a field of a record", () => {
    const fieldNameArbitrary = fc.constantFrom(...Object.keys(buildReading(0, 50)));
    const property = fc.asyncProperty(
      fieldNameArbitrary,
      jsonValueArbitrary,
      async (fieldName, value) => {
        fc.pre(fieldName !== "householdId" || typeof value !== "string");
        const changes = [buildReading(0, 50, { [fieldName]: value })];
        expect(formatOutcome(await postSync(owner, { changes }))).toBe("200");
      },
    );
    return fc.assert(property, PROPERTY_OPTIONS);
  });

  test("accepts a full batch of the largest valid records", async () => {
    const name = "\u0001".repeat(MAX_NAME_LENGTH);
    const id = "x".repeat(64);
    const fields = {
      phone: name,
      note: "\u0001".repeat(MAX_NOTE_LENGTH),
      changeId: id,
      createdBy: id,
    };
    const changes = Array.from({ length: SYNC_BATCH_SIZE }, () => buildSupplier(name, fields));
    const { rejectedChanges } = await syncRecords(await createOwner(backend), { changes });
    expect(rejectedChanges).toEqual([]);
  });
});
