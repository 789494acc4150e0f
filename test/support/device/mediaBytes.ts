/** What a fake photo or video claims to be. It is stored in the file, so it survives a transfer. */
export interface MediaMetadata {
  id: string;
  width: number;
  height: number;
  durationMs?: number | null;
}

const GRAY_JPEG = Buffer.from(
  "/9j/4AAQSkZJRgABAgAAAQABAAD/2wBDAAg8PEc8R1JSUlJSUmFaYWVlZWFhYWFlZWVsbGx/f39sbGxlZWxseHh/f4qOioODf4OOjpaWlrS0rKzS0tn/////xABMAAEBAAAAAAAAAAAAAAAAAAAABQEBAQAAAAAAAAAAAAAAAAAAAwQQAQAAAAAAAAAAAAAAAAAAAAARAQAAAAAAAAAAAAAAAAAAAAD/wAARCAAQABADASIAAhEAAxEA/9oADAMBAAIRAxEAPwCGArC//9k=",
  "base64",
);

const METADATA_PATTERN = /\{"id":[^}]*\}/;

const encodeMetadata = ({ id, ...rest }: MediaMetadata) =>
  Buffer.from(JSON.stringify({ id, ...rest }));

/** Returns a decodable 16 px JPEG that holds `metadata` in a comment segment. */
export function createJpegBytes(metadata: MediaMetadata) {
  const comment = encodeMetadata(metadata);
  const commentHeader = Buffer.from([0xff, 0xfe, 0, 0]);
  commentHeader.writeUInt16BE(comment.length + 2, 2);
  return Buffer.concat([GRAY_JPEG.subarray(0, 2), commentHeader, comment, GRAY_JPEG.subarray(2)]);
}

function createBox(type: string, content: Buffer) {
  const size = Buffer.alloc(4);
  size.writeUInt32BE(content.length + 8);
  return Buffer.concat([size, Buffer.from(type), content]);
}

/** Returns an MP4 or QuickTime header with no tracks. */
export function createVideoBytes(contentType: string, metadata: MediaMetadata) {
  const brand = contentType === "video/quicktime" ? "qt  " : "mp42";
  return Buffer.concat([
    createBox("ftyp", Buffer.from(`${brand}\0\0\0\0${brand}`)),
    createBox("free", encodeMetadata(metadata)),
  ]);
}

export function createPdfBytes(id: string) {
  return Buffer.from(`%PDF-1.4\n% ${id}\n%%EOF\n`);
}

export function isImage(bytes: Buffer) {
  return bytes.readUInt16BE(0) === 0xffd8 || bytes.toString("latin1", 1, 4) === "PNG";
}

export function isVideo(bytes: Buffer) {
  return bytes.toString("latin1", 4, 8) === "ftyp";
}

/** A file that this module did not create is taken to be 1600 by 1200 pixels. */
export function readMediaMetadata(bytes: Buffer): MediaMetadata {
  const [json] = METADATA_PATTERN.exec(bytes.toString("latin1")) ?? [];
  return json ? JSON.parse(json) : { id: `external-${bytes.length}`, width: 1600, height: 1200 };
}
