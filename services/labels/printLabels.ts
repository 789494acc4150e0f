import type { Asset } from "@/services/api/types";
import { findOrganization } from "@/services/database/referenceRecords";
import { UserError } from "@/services/userError";
import type { OrganizationContext } from "@/services/workspace";

import { buildLabelSheetHtml, LABELS_PER_PAGE } from "./labelSheetHtml";

const MAX_PAGE_COUNT = 50;
export const MAX_LABEL_COUNT = MAX_PAGE_COUNT * LABELS_PER_PAGE;

/** Builds a PDF of QR labels on the device, and opens it in the system's viewer for printing. */
export async function printLabels(
  { device, database, orgId }: OrganizationContext,
  assets: readonly Asset[],
): Promise<void> {
  if (assets.length > MAX_LABEL_COUNT) {
    throw new UserError(
      `One PDF holds up to ${MAX_LABEL_COUNT} labels. Narrow the search and print in parts.`,
    );
  }
  const organization = await database.read((reader) => findOrganization(reader, orgId));
  const html = await buildLabelSheetHtml(assets, organization?.name ?? "");
  const uri = await device.printer.printToFile(html);
  await device.sharing.openPdf({ uri, fileName: "QR labels.pdf" });
}
