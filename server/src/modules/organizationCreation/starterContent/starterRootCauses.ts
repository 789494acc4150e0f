import { NO_FAULT_FOUND_CODE } from "@domain/rootCause";

import type { RootCause } from "../../../schemas/rootCause";

export const STARTER_ROOT_CAUSES: Pick<RootCause, "category" | "code" | "label">[] = [
  { category: "electrical", code: "E-01", label: "Loose connection" },
  { category: "electrical", code: "E-02", label: "Insulation breakdown" },
  { category: "electrical", code: "E-03", label: "Contactor or relay failure" },
  { category: "electrical", code: "E-04", label: "Supply voltage out of range" },
  { category: "electrical", code: "E-05", label: "Sensor or controller fault" },
  { category: "electrical", code: "E-06", label: "Blown fuse or tripped breaker" },
  { category: "mechanical", code: "M-01", label: "Bearing wear" },
  { category: "mechanical", code: "M-02", label: "Belt wear or slip" },
  { category: "mechanical", code: "M-03", label: "Seal or gasket leak" },
  { category: "mechanical", code: "M-04", label: "Misalignment or imbalance" },
  { category: "mechanical", code: "M-05", label: "Valve stuck or worn" },
  { category: "mechanical", code: "M-06", label: "Refrigerant leak" },
  { category: "environmental", code: "V-01", label: "Moisture or corrosion" },
  { category: "environmental", code: "V-02", label: "Dust or fouling" },
  { category: "environmental", code: "V-03", label: "High ambient temperature" },
  { category: "environmental", code: "V-04", label: "Frost or ice" },
  { category: "environmental", code: "V-05", label: "Pest or impact damage" },
  { category: "operational", code: NO_FAULT_FOUND_CODE, label: "No fault found" },
  { category: "operational", code: "O-01", label: "Overload" },
  { category: "operational", code: "O-02", label: "Wrong setting" },
  { category: "operational", code: "O-03", label: "Missed maintenance" },
  { category: "operational", code: "O-04", label: "Wrong lubricant or level" },
  { category: "operational", code: "O-05", label: "Incorrect installation" },
];
