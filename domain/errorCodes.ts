/** The `code` values of API errors that the sync queue acts on. */
export const SYNC_ERROR_CODES = {
  /** 403: the organization requires two-factor authentication and the user has not enrolled. */
  totpRequired: "totp_required",
  /** 403: the user was a member of the organization and has been removed. */
  membershipRemoved: "membership_removed",
  /** 409: the work order is completed. The refused write is stored in the audit log. */
  orderClosed: "order_closed",
  /** 409: the `reportDigest` of a close differs from the digest of the server's data. */
  reportConflict: "report_conflict",
  /** 409: another asset has this serial. `existingAssetId` names it. */
  duplicateSerial: "duplicate_serial",
  /** 409: another asset has this QR value. `existingAssetId` names it. */
  duplicateQrValue: "duplicate_qr_value",
  /** 422: the write refers to a media path that the server does not hold. */
  mediaMissing: "media_missing",
  /** 400: the connection ended during an upload. */
  incompleteUpload: "incomplete_upload",
  /** 422: the uploaded bytes do not have the declared SHA-256. */
  checksumMismatch: "checksum_mismatch",
} as const;
