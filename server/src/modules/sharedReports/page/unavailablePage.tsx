import type { Context } from "hono";

import { Notice } from "../../../pages/Notice";
import { renderPage } from "../../../pages/renderPage";

export function renderUnavailablePage(c: Context): Promise<Response> {
  return renderPage(c, {
    title: "Link not available",
    status: 404,
    content: (
      <Notice
        icon="lock"
        heading="This link is no longer available"
        message="It was withdrawn, or part of the address is missing. Ask the company that sent you the report for a new link."
      />
    ),
  });
}
