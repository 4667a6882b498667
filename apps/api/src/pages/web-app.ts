import { extname } from "node:path";
import express, { Router } from "express";
import { WEB_APP_DIR } from "../lib/paths";

/** The web build of the app. Any path below /app/ that is not a file is one of its screens. */
export function webAppRouter(): Router {
  const router = Router();
  router.get("/", (_request, response) => response.redirect("/app/"));
  router.use(
    "/app",
    express.static(WEB_APP_DIR, {
      setHeaders(response, path) {
        if (/[.-][0-9a-f]{32}[.@]/.test(path)) response.set("Cache-Control", "public, max-age=31536000, immutable");
      },
    }),
  );
  router.get("/app/*screen", (request, response, next) => {
    if (extname(request.path)) return next();
    response.sendFile("index.html", { root: WEB_APP_DIR });
  });
  return router;
}
