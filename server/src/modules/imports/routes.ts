import { createRoute, z } from "@hono/zod-openapi";
import type { HonoRequest } from "hono";
import { bodyLimit } from "hono/body-limit";

import { LIMITS } from "@domain/limits";

import { runOrganizationRead, runOrganizationWrite } from "../../database/organizationTransaction";
import { createInvalidRequestError } from "../../errors";
import { authenticated } from "../../http/authentication";
import {
  createRouter,
  describeErrors,
  describeJsonResponse,
  orgParamsSchema,
} from "../../http/router";
import { assetImportResultSchema, type AssetImportResult } from "../../schemas/imports";
import { createFileSizeError } from "../spreadsheets/importLimits";
import { readTable } from "../spreadsheets/readTable";
import { importAssets } from "./importAssets";
import { countChanges, type ImportResult } from "./importResult";
import { ASSET_FORMAT, type ImportedAsset } from "./planAssetChanges";

const MULTIPART_OVERHEAD_BYTES = 16 * 1024;
const MAX_REPORTED_ERROR_COUNT = 100;
const PREVIEW_ROW_COUNT = 10;
const PREVIEW_ORDER = ["update", "create", "unchanged"];

const limitUploadSize = bodyLimit({
  maxSize: LIMITS.importBytes + MULTIPART_OVERHEAD_BYTES,
  onError: () => {
    throw createFileSizeError();
  },
});

async function readUploadedFile(request: HonoRequest): Promise<Buffer> {
  const form = await request.formData().catch(() => undefined);
  const file = form?.get("file");
  if (!(file instanceof File)) {
    throw createInvalidRequestError("Send the spreadsheet as the multipart field `file`.");
  }
  return Buffer.from(await file.arrayBuffer());
}

function toResponseBody({
  isApplied,
  changes,
  errors,
  warnings,
}: ImportResult<ImportedAsset>): AssetImportResult {
  const previewChanges = PREVIEW_ORDER.flatMap((action) =>
    changes.filter((change) => change.action === action),
  ).slice(0, PREVIEW_ROW_COUNT);
  return {
    applied: isApplied,
    createdCount: countChanges(changes, "create"),
    updatedCount: countChanges(changes, "update"),
    unchangedCount: countChanges(changes, "unchanged"),
    errorCount: errors.length,
    errors: errors.slice(0, MAX_REPORTED_ERROR_COUNT),
    warnings: warnings.slice(0, MAX_REPORTED_ERROR_COUNT),
    preview: previewChanges.map(({ rowNumber, action, record }) => {
      const { kind, brand, model, serial, name } = record;
      return { row: rowNumber, action, kind, brand, model, serial, name };
    }),
  };
}

export const importRoutes = createRouter();

importRoutes.openapi(
  createRoute({
    method: "post",
    path: "/orgs/{org}/assets/import",
    summary: "Import assets from a CSV or XLSX file, all or nothing (manager)",
    security: authenticated.security,
    middleware: [authenticated.middleware, limitUploadSize] as const,
    request: {
      params: orgParamsSchema,
      query: z.object({ dryRun: z.enum(["true", "false"]) }),
      body: {
        required: true,
        content: {
          // Not a zod schema, which would read the file before the caller's role is checked.
          "multipart/form-data": {
            schema: {
              type: "object",
              required: ["file"],
              properties: { file: { type: "string", format: "binary" } },
            },
          },
        },
      },
    },
    responses: {
      200: describeJsonResponse(
        assetImportResultSchema,
        "The outcome, also of a file with errors.",
      ),
      ...describeErrors(401, 403, 413, 422),
    },
  }),
  async (c) => {
    const { dependencies, auth } = c.var;
    const access = {
      orgId: c.req.valid("param").org,
      uid: auth.uid,
      minimumRole: "manager",
    } as const;
    const isDryRun = c.req.valid("query").dryRun === "true";

    // The file is read between two transactions, so that the upload holds no lock.
    await runOrganizationRead(dependencies, access, async () => {});
    const table = await readTable(await readUploadedFile(c.req), ASSET_FORMAT);
    const result = await runOrganizationWrite(dependencies, access, (transaction) =>
      importAssets(transaction, table, { isDryRun }),
    );
    return c.json(toResponseBody(result), 200);
  },
);
