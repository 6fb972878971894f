import express from "express";
import helmet from "helmet";
import { disableCaching } from "./middlewares/cacheControl.js";
import { handleError, rejectUnknownRoute } from "./middlewares/errorHandler.js";
import { createRateLimiter, DEFAULT_RATE_LIMITS } from "./middlewares/rateLimiter.js";
import { accountRoutes } from "./routes/accountRoutes.js";
import { authRoutes } from "./routes/authRoutes.js";
import { healthRoutes } from "./routes/healthRoutes.js";
import { householdRoutes } from "./routes/householdRoutes.js";
import { syncRoutes } from "./routes/syncRoutes.js";

export function createApp({
  database,
  clock,
  logger,
  mailer,
  receiptVerifier,
  trustedProxyCount = 0,
  rateLimits = DEFAULT_RATE_LIMITS,
}) {
  const app = express();
  // Controllers pass app.locals to services as their first argument.
  Object.assign(app.locals, { database, clock, logger, mailer, receiptVerifier });
  app.set("trust proxy", trustedProxyCount);
  app.set("etag", false);

  app.use(helmet(), disableCaching);
  app.use("/health", healthRoutes);
  app.use(createRateLimiter(rateLimits.allRoutes));
  app.use("/sync", syncRoutes);
  app.use(
    ["/auth/request", "/auth/verify", "/households/join", "/households/:householdId/pro"],
    createRateLimiter(rateLimits.credentialRoutes),
  );
  app.use("/auth", authRoutes);
  app.use("/me", accountRoutes);
  app.use("/households", householdRoutes);
  app.use(rejectUnknownRoute);
  app.use(handleError);
  return app;
}
