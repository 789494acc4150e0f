import type { FieldDef, FieldValue, MediaType } from "@/domain/checklist";
import type { SignerRole } from "@/domain/drawing";
import { isAnswered } from "@/domain/fieldValidation";

import { formatCount, formatMeasurement } from "./formatNumber";

export const MEDIA_TYPE_LABELS: Record<MediaType, string> = { photo: "Photo", video: "Video" };

export const SIGNER_ROLE_LABELS: Record<SignerRole, string> = {
  technician: "Technician",
  customer: "Customer",
};

/** Returns `8.2 bar`, `Yes`, the text itself, or `Not answered`. */
export function formatFieldValue(field: FieldDef, value: FieldValue | undefined): string {
  if (!isAnswered(value)) return "Not answered";
  if (typeof value === "boolean") return value ? "Yes" : "No";
  return typeof value === "number" ? formatMeasurement(value, field.unit) : value;
}

/** Returns the word for a value of `field` that fails its check. */
export function getFailureLabel(field: FieldDef): string {
  return field.type === "number" ? "out of tolerance" : "failed";
}

export function formatFailedCheckCount(count: number): string {
  return `${formatCount(count, "check")} failed`;
}

export function formatCause(cause: { code: string; label: string }): string {
  return `${cause.code} ${cause.label}`;
}

export function formatCoordinates(position: { lat: number | null; lng: number | null }): string {
  const { lat, lng } = position;
  return lat === null || lng === null ? "no location" : `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
