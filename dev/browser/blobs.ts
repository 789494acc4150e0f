/** A browser's stand-in for a file URI is a blob URL. */
export async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}
