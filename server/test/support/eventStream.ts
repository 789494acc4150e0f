import { onTestFinished } from "vitest";

/** Reads the server-sent events of `response`, and closes it when the test ends. */
export function readEventStream(response: Response) {
  const reader = response.body!.pipeThrough(new TextDecoderStream()).getReader();
  onTestFinished(() => reader.cancel());
  let buffer = "";

  /** Returns the next event, or null once the stream has ended. */
  async function readEvent() {
    while (!buffer.includes("\n\n")) {
      const { value, done } = await reader.read();
      if (done) return null;
      buffer += value;
    }
    const [message, ...laterMessages] = buffer.split("\n\n");
    buffer = laterMessages.join("\n\n");
    return message!.startsWith("data: ")
      ? JSON.parse(message!.slice("data: ".length))
      : readEvent();
  }

  return { readEvent };
}
