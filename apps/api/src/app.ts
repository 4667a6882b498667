import compression from "compression";
import cors from "cors";
import express, { type Express } from "express";
import helmet from "helmet";
import { notFound } from "./lib/api-error";
import { answerWithFailure } from "./middlewares/errors";
import { webAppRouter } from "./pages/web-app";
import { apiRouter } from "./routes";

const MAX_JSON_BODY = "1mb";

export function createApp(): Express {
  const app = express();
  app.set("etag", false);
  app.use(
    helmet({
      contentSecurityPolicy: {
        directives: {
          "script-src": ["'self'", "'wasm-unsafe-eval'"],
          "style-src": ["'self'", "'unsafe-inline'"],
          "font-src": ["'self'", "data:"],
          "img-src": ["'self'", "data:", "blob:"],
          "connect-src": ["'self'", "data:", "blob:"],
          "worker-src": ["'self'", "blob:"],
          "upgrade-insecure-requests": null,
        },
      },
    }),
  );
  // Sign-in is by bearer token, never by cookie, so another origin gains nothing by calling.
  app.use(cors({ exposedHeaders: ["Server-Time", "Retry-After"] }));
  app.use("/app", compression());
  app.use(webAppRouter());
  app.use(express.json({ limit: MAX_JSON_BODY }));
  app.use(apiRouter());
  app.use(() => {
    throw notFound();
  });
  app.use(answerWithFailure);
  return app;
}
