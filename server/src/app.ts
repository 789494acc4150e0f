import { Hono } from "hono";
import { cors } from "hono/cors";

import type { Dependencies } from "./dependencies";
import type { AppEnvironment } from "./http/environment";
import { handleError, handleNotFound } from "./http/errorHandler";
import { limitBufferedBody, logRequest } from "./http/middleware";
import { buildOpenApiDocument, routes } from "./routes";

const PREFLIGHT_MAX_AGE_SECONDS = 7200;

export function createApp(dependencies: Dependencies): Hono<AppEnvironment> {
  const app = new Hono<AppEnvironment>();
  const allowedOrigins = dependencies.config.CORS_ORIGINS;
  let openApiDocument: object | undefined;

  app.use((c, next) => {
    c.set("dependencies", dependencies);
    return next();
  });
  app.use(logRequest);
  if (allowedOrigins.length > 0) {
    app.use(cors({ origin: allowedOrigins, maxAge: PREFLIGHT_MAX_AGE_SECONDS }));
  }
  app.use(limitBufferedBody);

  app.get("/openapi.json", (c) => c.json((openApiDocument ??= buildOpenApiDocument())));
  app.route("/", routes);

  app.notFound(handleNotFound);
  app.onError(handleError);
  return app;
}
