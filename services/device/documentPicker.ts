export interface PickedDocument {
  uri: string;
  fileName: string;
  contentType: string;
  byteSize: number | null;
}

export interface DocumentPicker {
  /** Lets the user choose a CSV or XLSX file. Resolves to null when the user cancels. */
  pickSpreadsheet(): Promise<PickedDocument | null>;
}
