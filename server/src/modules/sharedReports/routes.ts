import { createRoute, z } from "@hono/zod-openapi";
import type { Context } from "hono";
import { accepts } from "hono/accepts";

import { ApiError } from "../../errors";
import { createRouter } from "../../http/router";
import { getStoredObject, sendStoredObject, STORED_OBJECT_RESPONSES } from "../media/mediaResponse";
import { MULTIPART_FILE_BODY } from "../media/multipartFile";
import { renderDetailsPage } from "./page/detailsPage";
import { renderUnavailablePage } from "./page/unavailablePage";
import { findSharedMedia, findSharedPdf, findSharedReport } from "./queries";
import { verifyPdf } from "./verifyPdf";

const params = z.object({ token: z.string() });

const NOT_FOUND_RESPONSE = { 404: { description: "The link is unknown or was revoked." } };

/** Nothing is cached, so a revocation takes effect at once. */
const SHARED_FILE_HEADERS = {
  "Cache-Control": "no-store",
  "Referrer-Policy": "no-referrer",
  "X-Robots-Tag": "noindex, nofollow",
};

/** Answers a browser with a page, and any other client with the API's error body. */
async function sendNotFound(c: Context): Promise<Response> {
  const supports = ["application/json", "text/html"];
  if (accepts(c, { header: "Accept", supports, default: "application/json" }) === "text/html") {
    return renderUnavailablePage(c);
  }
  const error = new ApiError(404, "not_found", "This report link is no longer available.");
  return c.json(error.toBody(), 404, SHARED_FILE_HEADERS);
}

export const sharedReportRoutes = createRouter();

sharedReportRoutes.openapi(
  createRoute({
    method: "get",
    path: "/r/{token}",
    summary: "Download a shared report's PDF",
    request: { params },
    responses: { ...STORED_OBJECT_RESPONSES, ...NOT_FOUND_RESPONSE },
  }),
  async (c) => {
    const { dependencies } = c.var;
    const pdf = await findSharedPdf(dependencies, c.req.valid("param").token);
    if (!pdf) return sendNotFound(c);
    return sendStoredObject(c, await getStoredObject(dependencies.mediaStore, pdf.identity), {
      ...SHARED_FILE_HEADERS,
      "Content-Disposition": `inline; filename="Report ${pdf.workOrderNumber}.pdf"`,
    });
  },
);

sharedReportRoutes.openapi(
  createRoute({
    method: "get",
    path: "/r/{token}/details",
    summary: "Show a shared report's outcome, photos and videos",
    request: { params },
    responses: { 200: { description: "An HTML page." }, ...NOT_FOUND_RESPONSE },
  }),
  async (c) => {
    const { token } = c.req.valid("param");
    const report = await findSharedReport(c.var.dependencies, token);
    return report ? renderDetailsPage(c, token, report) : sendNotFound(c);
  },
);

sharedReportRoutes.openapi(
  createRoute({
    method: "post",
    path: "/r/{token}/details",
    summary: "Check whether a PDF is the shared report's original",
    request: { params, body: MULTIPART_FILE_BODY },
    responses: {
      200: { description: "The details page, with the result of the check." },
      "4XX": { description: "The details page, with the reason why the file was not checked." },
      ...NOT_FOUND_RESPONSE,
    },
  }),
  async (c) => {
    const { token } = c.req.valid("param");
    const report = await findSharedReport(c.var.dependencies, token);
    if (!report) return sendNotFound(c);
    return renderDetailsPage(c, token, report, await verifyPdf(c, report.pdf.sha256));
  },
);

sharedReportRoutes.openapi(
  createRoute({
    method: "get",
    path: "/r/{token}/media/{fileName}",
    summary: "Download a photo or video of a shared report",
    request: { params: params.extend({ fileName: z.string() }) },
    responses: { ...STORED_OBJECT_RESPONSES, ...NOT_FOUND_RESPONSE },
  }),
  async (c) => {
    const { dependencies } = c.var;
    const { token, fileName } = c.req.valid("param");
    const identity = await findSharedMedia(dependencies, token, fileName);
    if (!identity) return sendNotFound(c);
    const storedObject = await getStoredObject(dependencies.mediaStore, identity);
    return sendStoredObject(c, storedObject, SHARED_FILE_HEADERS);
  },
);
