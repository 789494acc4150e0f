import { once } from "node:events";
import type { AddressInfo } from "node:net";

import { simpleParser, type ParsedMail } from "mailparser";
import { SMTPServer } from "smtp-server";
import { afterAll, vi } from "vitest";

export const REJECTED_RECIPIENT = "no-such-mailbox@example.com";

/** Starts a real SMTP server on loopback. Call once, at the top level of a test file. */
export async function startSmtpInbox() {
  const messagesByRecipient = new Map<string, ParsedMail[]>();
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, callback) {
      callback(address === REJECTED_RECIPIENT ? new Error("Mailbox unavailable") : undefined);
    },
    onData(stream, session, callback) {
      simpleParser(stream).then((message) => {
        for (const { address } of session.envelope.rcptTo) {
          messagesByRecipient.set(address, [...listMessages(address), message]);
        }
        callback();
      }, callback);
    },
  });
  await once(smtpServer.listen(0, "127.0.0.1"), "listening");
  afterAll(() => new Promise<void>((resolve) => smtpServer.close(resolve)));

  function listMessages(recipient: string) {
    return messagesByRecipient.get(recipient) ?? [];
  }

  /** Waits for the recipient's oldest message and removes it. */
  function takeMessage(recipient: string) {
    return vi.waitUntil(() => listMessages(recipient).shift(), { timeout: 10_000 });
  }

  const { port } = smtpServer.server.address() as AddressInfo;
  return { url: `smtp://127.0.0.1:${port}`, listMessages, takeMessage };
}

export function getLink(message: ParsedMail) {
  return /^https:\S+$/m.exec(message.text ?? "")![0];
}
