export const ROOT_CAUSE_CATEGORIES = [
  "electrical",
  "mechanical",
  "environmental",
  "operational",
] as const;
export type RootCauseCategory = (typeof ROOT_CAUSE_CATEGORIES)[number];

/** Code of the starter catalog's "No fault found", which failure statistics exclude. */
export const NO_FAULT_FOUND_CODE = "O-00";
