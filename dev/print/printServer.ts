import { once } from "node:events";
import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";

import { type Browser, chromium } from "@playwright/test";

import { findChromium } from "./findChromium";
import { printHtml } from "./printHtml";

const PREVIEW_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

export interface PrintServer {
  url: string;
  stop(): Promise<void>;
}

async function handleRequest(
  browser: Browser,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const { origin = "" } = request.headers;
  if (request.method !== "POST" || !PREVIEW_ORIGIN_PATTERN.test(origin)) {
    response.writeHead(403).end("Only a POST from a page on localhost is printed");
    return;
  }
  response.setHeader("Access-Control-Allow-Origin", origin);
  try {
    const pdf = await printHtml(browser, await text(request));
    response.writeHead(200, { "Content-Type": "application/pdf" }).end(pdf);
  } catch (error) {
    response.writeHead(500, { "Content-Type": "text/plain" }).end(String(error));
  }
}

/** Answers a POST of HTML with its PDF, on loopback only. A `port` of 0 takes a free one. */
export async function startPrintServer(port: number): Promise<PrintServer> {
  const browser = await chromium.launch({
    executablePath: findChromium(),
    // The caller decides when to stop.
    handleSIGINT: false,
    handleSIGTERM: false,
    handleSIGHUP: false,
  });
  const server = createServer((request, response) => handleRequest(browser, request, response));
  await once(server.listen(port, "127.0.0.1"), "listening");
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close();
      server.closeAllConnections();
      await browser.close();
    },
  };
}
