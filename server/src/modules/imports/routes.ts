import { buffer } from "node:stream/consumers";

import { createRoute, z } from "@hono/zod-openapi";

import { LIMITS } from "@domain/limits";

import { checkAccess, runOrganizationWrite } from "../../database/organizationTransaction";
import { authenticated } from "../../http/authentication";
import { getAccess } from "../../http/organizationAccess";
import {
  createRouter,
  describeErrors,
  describeJsonResponse,
  orgParamsSchema,
} from "../../http/router";
import { assetImportResultSchema, type AssetImportResult } from "../../schemas/imports";
import { MULTIPART_FILE_BODY, receiveMultipartFile } from "../media/multipartFile";
import { readTable } from "../spreadsheets/readTable";
import { importAssets } from "./importAssets";
import { countChanges, type ImportResult } from "./importResult";
import { ASSET_FORMAT, type ImportedAsset } from "./planAssetChanges";

const MAX_REPORTED_ERROR_COUNT = 100;
const PREVIEW_ROW_COUNT = 10;
const PREVIEW_ORDER = ["update", "create", "unchanged"];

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
    ...authenticated,
    method: "post",
    path: "/orgs/{org}/assets/import",
    summary: "Import assets from a CSV or XLSX file, all or nothing (manager)",
    request: {
      params: orgParamsSchema,
      query: z.object({ dryRun: z.enum(["true", "false"]) }),
      body: MULTIPART_FILE_BODY,
    },
    responses: {
      200: describeJsonResponse(
        assetImportResultSchema,
        "The outcome, also of a file with errors.",
      ),
      ...describeErrors(400, 401, 403, 413, 422),
    },
  }),
  async (c) => {
    const { dependencies } = c.var;
    const access = getAccess(c, c.req.valid("param").org, "manager");
    const isDryRun = c.req.valid("query").dryRun === "true";

    // The file is read between two transactions, so that the upload holds no lock.
    await checkAccess(dependencies, access);
    const bytes = await receiveMultipartFile(c, LIMITS.importBytes, (file) =>
      buffer(file.readChunks(LIMITS.importBytes)),
    );
    const table = await readTable(bytes, ASSET_FORMAT);
    const result = await runOrganizationWrite(dependencies, access, (transaction) =>
      importAssets(transaction, table, { isDryRun }),
    );
    return c.json(toResponseBody(result), 200);
  },
);
