import { createHash } from "node:crypto";

import type { Context } from "hono";

import { LIMITS } from "@domain/limits";

import { ApiError } from "../../errors";
import { receiveMultipartFile, type MultipartFile } from "../media/multipartFile";

export type Verification =
  | { result: "original" }
  | { result: "different"; sha256: string }
  | { result: "refused"; error: ApiError };

async function hashFile(file: MultipartFile): Promise<string> {
  const hash = createHash("sha256");
  for await (const chunk of file.readChunks(LIMITS.reportBytes)) hash.update(chunk);
  return hash.digest("hex");
}

/**
 * Compares the request's file with the original and stores nothing. The server computes the hash
 * because browsers have no `crypto.subtle` on plain HTTP.
 */
export async function verifyPdf(c: Context, originalSha256: string): Promise<Verification> {
  try {
    const sha256 = await receiveMultipartFile(c, LIMITS.reportBytes, hashFile);
    return sha256 === originalSha256 ? { result: "original" } : { result: "different", sha256 };
  } catch (error) {
    if (error instanceof ApiError) return { result: "refused", error };
    throw error;
  }
}
