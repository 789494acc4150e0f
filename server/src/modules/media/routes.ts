import { createRoute, z } from "@hono/zod-openapi";

import { MEDIA_CONTENT_TYPES } from "@domain/media";

import { checkAccess, runOrganizationRead } from "../../database/organizationTransaction";
import { authenticated } from "../../http/authentication";
import { getAccess } from "../../http/organizationAccess";
import { createRouter, describeErrors, describeJsonResponse } from "../../http/router";
import { storedMediaSchema } from "../../schemas/media";
import { idSchema, SHA256_PATTERN } from "../../schemas/primitives";
import { authorizeMediaRead } from "./mediaAccess";
import { getStoredObject, sendStoredObject, STORED_OBJECT_RESPONSES } from "./mediaResponse";
import { MULTIPART_FILE_BODY, receiveMultipartFile } from "./multipartFile";
import { ensureThumbnail } from "./thumbnails";
import { MAX_UPLOAD_BYTES, uploadMedia } from "./uploadMedia";

const uploadQuerySchema = z.object({
  orgId: z.uuid("must be the organization's ID").pipe(idSchema),
  sha256: z
    .string("must be the file's SHA-256, as 64 lowercase hexadecimal digits")
    .regex(SHA256_PATTERN),
});

export const mediaRoutes = createRouter();

mediaRoutes.openapi(
  createRoute({
    ...authenticated,
    method: "post",
    path: "/media",
    summary: "Upload a photo, video or report",
    description:
      "The form has one field, `file`, whose own content type is one of " +
      `${MEDIA_CONTENT_TYPES.join(", ")}. ` +
      "`orgId` and `sha256` go in the query, so that access is checked before the body is read. " +
      "Repeating an upload changes nothing. `GET /media/` followed by `remotePath` downloads it.",
    request: {
      query: uploadQuerySchema,
      body: MULTIPART_FILE_BODY,
    },
    responses: {
      200: describeJsonResponse(storedMediaSchema, "The file is stored durably."),
      ...describeErrors(400, 401, 403, 413, 415, 422),
    },
  }),
  async (c) => {
    const { dependencies } = c.var;
    const { orgId, sha256 } = c.req.valid("query");
    const access = getAccess(c, orgId);
    // Refuses a caller without access before any of the body is read.
    await checkAccess(dependencies, access);
    const storedMedia = await receiveMultipartFile(c, MAX_UPLOAD_BYTES, (file) =>
      uploadMedia(dependencies, access, sha256, file),
    );
    return c.json(storedMedia, 200);
  },
);

mediaRoutes.openapi(
  createRoute({
    ...authenticated,
    method: "get",
    path: "/media/{org}/{fileName}",
    summary: "Download a file or its thumbnail",
    request: {
      params: z.object({ org: idSchema, fileName: z.string() }),
      query: z.object({ size: z.enum(["thumbnail"]).optional() }),
    },
    responses: { ...STORED_OBJECT_RESPONSES, ...describeErrors(401, 403, 404, 422) },
  }),
  async (c) => {
    const { dependencies } = c.var;
    const { org: orgId, fileName } = c.req.valid("param");
    const identity = await runOrganizationRead(dependencies, getAccess(c, orgId), (transaction) =>
      authorizeMediaRead(transaction, `${orgId}/${fileName}`),
    );
    const storedObject =
      c.req.valid("query").size === "thumbnail"
        ? await ensureThumbnail(dependencies.mediaStore, identity)
        : await getStoredObject(dependencies.mediaStore, identity);
    return sendStoredObject(c, storedObject, {
      "Cache-Control": "private, max-age=31536000, immutable",
    });
  },
);
