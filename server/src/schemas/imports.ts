import { z } from "@hono/zod-openapi";

import { ASSET_KINDS } from "@domain/asset";

const importErrorSchema = z
  .object({
    row: z
      .int()
      .nullable()
      .openapi({ description: "As the spreadsheet numbers it. Null for the whole file." }),
    column: z.string().nullable(),
    message: z.string(),
  })
  .openapi("ImportError");

const importActionSchema = z.enum(["create", "update", "unchanged"]);

export const assetImportResultSchema = z
  .object({
    applied: z
      .boolean()
      .openapi({ description: "False for a dry run and for a file with errors." }),
    createdCount: z.int(),
    updatedCount: z.int(),
    unchangedCount: z.int(),
    errorCount: z.int(),
    errors: z.array(importErrorSchema).openapi({ description: "The first 100, in row order." }),
    warnings: z.array(z.string()),
    preview: z
      .array(
        z.object({
          row: z.int(),
          action: importActionSchema,
          kind: z.enum(ASSET_KINDS),
          brand: z.string(),
          model: z.string(),
          serial: z.string(),
          name: z.string().nullable(),
        }),
      )
      .openapi({
        description: "Up to 10 valid rows: updates, then new assets, then unchanged ones.",
      }),
  })
  .openapi("AssetImportResult");

export type ImportError = z.infer<typeof importErrorSchema>;
export type ImportAction = z.infer<typeof importActionSchema>;
export type AssetImportResult = z.infer<typeof assetImportResultSchema>;
