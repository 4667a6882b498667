import compression from "compression";
import cors from "cors";
import express, { type Express } from "express";
import { settings } from "./config/settings";
import { notFound } from "./lib/api-error";
import { answerWithFailure } from "./middlewares/errors";
import { limitRate, requireDiskSpace } from "./middlewares/limits";
import { logRequest } from "./middlewares/request-log";
import { refusePlainHttp, securityHeaders } from "./middlewares/security";
import { showExpiredPage, technicianPageRouter } from "./pages/technician";
import { webAppRouter } from "./pages/web-app";
import { apiRouter } from "./routes";

const MAX_JSON_BODY = "1mb";

export function createApp(): Express {
  const app = express();
  app.set("etag", false);
  app.set("trust proxy", settings().TRUST_PROXY ?? false);
  app.use(logRequest, securityHeaders());
  // Sign-in is by bearer token, never by cookie, so another origin gains nothing by calling.
  app.use(cors({ exposedHeaders: ["Server-Time", "Retry-After"] }));
  app.use(refusePlainHttp, limitRate(), requireDiskSpace);
  app.use("/app", compression());
  app.use(webAppRouter());
  app.use(express.json({ limit: MAX_JSON_BODY }));
  app.use(technicianPageRouter());
  app.use(apiRouter());
  app.use("/t", showExpiredPage);
  app.use(() => {
    throw notFound();
  });
  app.use(answerWithFailure);
  return app;
}
