import { createRoute } from "@hono/zod-openapi";
import { streamSSE } from "hono/streaming";

import { checkAccess } from "../../database/organizationTransaction";
import { authenticated } from "../../http/authentication";
import { getAccess } from "../../http/organizationAccess";
import { createRouter, describeErrors, orgParamsSchema } from "../../http/router";
import { organizationEventSchema } from "../../schemas/changes";
import { streamEvents } from "./streamEvents";

export const eventRoutes = createRouter();

eventRoutes.openapi(
  createRoute({
    ...authenticated,
    method: "get",
    path: "/orgs/{org}/events",
    summary: "Listen for changes and assignments",
    description:
      "Server-sent events. The first event is `changed`. The stream ends when the access token " +
      "expires or the caller loses access.",
    request: { params: orgParamsSchema },
    responses: {
      200: {
        content: { "text/event-stream": { schema: organizationEventSchema } },
        description: "The event stream.",
      },
      ...describeErrors(401, 403, 422),
    },
  }),
  async (c) => {
    const { dependencies, auth } = c.var;
    const access = getAccess(c, c.req.valid("param").org);
    await checkAccess(dependencies, access);

    // Without this header nginx buffers the events.
    c.header("X-Accel-Buffering", "no");
    return streamSSE(c, (stream) => streamEvents(dependencies, access, auth.expiresAt, stream));
  },
);
