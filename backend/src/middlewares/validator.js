import { json } from "express";
import { HttpError } from "../errors/HttpError.js";

const DEFAULT_BODY_LIMIT = "32kb";

function parseInput(schema, input) {
  const { value, error } = schema.validate(input);
  if (!error) return value;
  const isTooLarge = error.details[0].type === "array.max";
  throw new HttpError(isTooLarge ? "requestTooLarge" : "invalidRequest", error.message);
}

/** Parses the JSON body and replaces it with the value that `schema` converts it to. */
export function validateBody(schema, { limit = DEFAULT_BODY_LIMIT } = {}) {
  function convertBody(request, response, next) {
    if (request.body === undefined) {
      throw new HttpError("invalidRequest", "Request must have an application/json body");
    }
    request.body = parseInput(schema, request.body);
    next();
  }
  return [json({ limit }), convertBody];
}

/** Returns a callback for `router.param()`. */
export function validateParameter(schema) {
  return (request, response, next, value, name) => {
    parseInput(schema.label(name), value);
    next();
  };
}
