import { z } from "@hono/zod-openapi";

import { sha256Schema } from "./primitives";

export const storedMediaSchema = z
  .object({ remotePath: z.string(), sha256: sha256Schema, byteSize: z.int() })
  .openapi("StoredMedia");

export const shareLinkSchema = z
  .object({ token: z.string().length(32), url: z.string(), detailsUrl: z.string() })
  .openapi("ShareLink");

export type StoredMedia = z.infer<typeof storedMediaSchema>;
