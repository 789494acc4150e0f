import { once } from "node:events";
import { request } from "node:http";

/** Sends the start of a form with a `file` field. The caller ends or destroys the request. */
export function openUpload(url: string, contentType: string, headers: Record<string, unknown>) {
  const upload = request(url, {
    method: "POST",
    headers: { "content-type": "multipart/form-data; boundary=boundary", ...headers },
  });
  upload.on("error", () => {});
  upload.write(
    '--boundary\r\nContent-Disposition: form-data; name="file"; filename="upload"\r\n' +
      `Content-Type: ${contentType}\r\n\r\n`,
  );

  return {
    upload,
    /** Null when the connection ends without a response. */
    status: once(upload, "response").then(
      ([response]) => response.resume().statusCode as number,
      () => null,
    ),
    /** Resolves once the socket has taken `content`. */
    writeContent: (content: Buffer) => new Promise((resolve) => upload.write(content, resolve)),
    endForm: () => upload.end("\r\n--boundary--\r\n"),
  };
}
