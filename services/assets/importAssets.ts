import { LIMITS } from "@/domain/limits";
import type { AssetImportResult } from "@/services/api/types";
import type { PickedDocument } from "@/services/device/documentPicker";
import { UserError } from "@/services/userError";
import type { OrganizationContext } from "@/services/workspace";

export const IMPORT_LIMIT_MEGABYTES = LIMITS.importBytes / 1024 / 1024;

/** The server reads the file. A dry run reports what would change, and changes nothing. */
export async function importAssets(
  context: OrganizationContext,
  document: PickedDocument,
  { isDryRun }: { isDryRun: boolean },
): Promise<AssetImportResult> {
  if (document.byteSize !== null && document.byteSize > LIMITS.importBytes) {
    throw new UserError(
      `This file is larger than ${IMPORT_LIMIT_MEGABYTES} MB. Split it into smaller files.`,
    );
  }
  return context.api.upload("/orgs/{org}/assets/import", {
    uri: document.uri,
    contentType: document.contentType,
    params: { org: context.orgId },
    query: { dryRun: isDryRun ? "true" : "false" },
  });
}
