import { z } from "@hono/zod-openapi";

import { ASSET_KINDS } from "@domain/asset";

import {
  codeSchema,
  idSchema,
  mediaPathSchema,
  nameSchema,
  revisionSchema,
  timestampSchema,
} from "./primitives";

const assetKindSchema = z.enum(ASSET_KINDS);

const assetFieldsSchema = z.object({
  kind: assetKindSchema,
  brand: z.string(),
  model: z.string(),
  serial: z.string(),
  qrValue: z.string(),
  photoPath: z.string().nullable(),
  name: z.string().nullable(),
  location: z.string().nullable(),
  customerName: z.string().nullable(),
});

export const assetSchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    ...assetFieldsSchema.shape,
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    revision: revisionSchema,
  })
  .openapi("Asset");

export const assetWriteSchema = z
  .object({
    kind: assetKindSchema,
    brand: nameSchema,
    model: nameSchema,
    serial: nameSchema,
    qrValue: codeSchema
      .nullish()
      .openapi({ description: "Generated when null, or absent on a new asset." }),
    photoPath: mediaPathSchema.nullish(),
    name: nameSchema.nullish(),
    location: nameSchema.nullish(),
    customerName: nameSchema.nullish(),
    previousValues: assetFieldsSchema.partial().optional().openapi({
      description:
        "The edited fields, with their values before the edit. An existing asset keeps its other fields.",
    }),
    updatedAt: timestampSchema,
  })
  .openapi("AssetWrite", { description: "The whole asset. The last write wins." });

export type Asset = z.infer<typeof assetSchema>;
export type AssetWrite = z.infer<typeof assetWriteSchema>;
