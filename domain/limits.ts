export const MEBIBYTE = 1024 * 1024;

/** The server refuses input past these limits, and the app never queues such input. */
export const LIMITS = {
  jsonBodyBytes: 5 * MEBIBYTE,
  photoBytes: 25 * MEBIBYTE,
  videoBytes: 300 * MEBIBYTE,
  reportBytes: 50 * MEBIBYTE,
  importBytes: 20 * MEBIBYTE,
  importRowCount: 100_000,
  batchWriteCount: 500,
  checklistStepCount: 200,
  /** 100 texts of 10,000 characters of 3 or 4 UTF-8 bytes still fit in one JSON body. */
  stepFieldCount: 100,
  stepEvidenceSlotCount: 20,
  choiceOptionCount: 100,
  /** The most photos or videos that one slot can require. */
  evidenceMinCount: 100,
  textLength: 10_000,
  nameLength: 200,
  codeLength: 500,
  passwordMinLength: 10,
  passwordMaxLength: 200,
  videoDurationMs: 60_000,
  /** A camera that stops at `videoDurationMs` reports slightly more. */
  reportedVideoDurationMs: 61_500,
  markCount: 200,
  strokeCount: 200,
  strokePointCount: 500,
  recurrenceInterval: 365,
} as const;
