import { getCurrentTimestamp } from "@/services/sync/localEdit";
import { UserError } from "@/services/userError";
import { commitClose } from "@/services/workOrders/closeCommands";
import type { OrganizationContext } from "@/services/workspace";

import { loadReportRecords } from "./reportData";
import { renderReport } from "./reportDocument";
import { checkReportPhotos, scaleReportImages } from "./reportImages";

/** The share of the progress that scaling the images takes. Printing takes the rest. */
const SCALING_PERCENT = 80;

/** Builds the report on the phone, with no connection needed, and completes the order. */
export async function closeWorkOrder(
  context: OrganizationContext,
  woId: string,
  onProgress: (percent: number) => void = () => undefined,
): Promise<void> {
  const { uid, orgId, database, device } = context;
  const records = await database.read((reader) => loadReportRecords(reader, { uid, orgId, woId }));
  const { inspection } = records;

  const missingPhotosMessage = await checkReportPhotos(context, inspection);
  if (missingPhotosMessage !== null) throw new UserError(missingPhotosMessage);

  const images = await scaleReportImages(context, records, (completedShare) =>
    onProgress(SCALING_PERCENT * completedShare),
  );
  const closedAt = await getCurrentTimestamp(context);
  const pdfUri = await device.printer.printToFile(renderReport({ ...records, closedAt, images }));
  try {
    await commitClose(context, { inspection, closedAt, pdfUri });
  } finally {
    await device.files.deleteTemporaryFile(pdfUri);
  }
}
