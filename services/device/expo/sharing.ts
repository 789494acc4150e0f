import { setStringAsync } from "expo-clipboard";
import { Directory, File, Paths } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";

import type { PdfDocument, Sharing } from "../sharing";
import { previewFileOnIos } from "./blobUtil";
import { deleteIfExists } from "./fileStore";

const PDF_CONTENT_TYPE = "application/pdf";
const FLAG_GRANT_READ_URI_PERMISSION = 1;

/** A stored file is named after its hash, so the recipient gets a copy with a readable name. */
async function createNamedCopy({ uri, fileName }: PdfDocument): Promise<File> {
  const directory = new Directory(Paths.cache, "shared");
  deleteIfExists(directory);
  directory.create();
  const copy = new File(directory, fileName.replace(/[/\\:*?"<>|#%]/g, "-"));
  await new File(uri).copy(copy);
  return copy;
}

function shareFile(file: File): Promise<void> {
  return shareAsync(file.uri, { mimeType: PDF_CONTENT_TYPE, UTI: "com.adobe.pdf" });
}

async function openOnAndroid(file: File): Promise<void> {
  try {
    await startActivityAsync("android.intent.action.VIEW", {
      data: file.contentUri,
      type: PDF_CONTENT_TYPE,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
  } catch {
    // The phone has no PDF viewer. The share sheet can still send or save the file.
    await shareFile(file);
  }
}

export const expoSharing: Sharing = {
  async shareMessage(message) {
    await Share.share({ message });
  },

  sharePdf: async (document) => shareFile(await createNamedCopy(document)),

  async openPdf(document) {
    const file = await createNamedCopy(document);
    if (Platform.OS === "android") await openOnAndroid(file);
    else await previewFileOnIos(file.uri);
  },

  async copyText(text) {
    await setStringAsync(text);
  },
};
