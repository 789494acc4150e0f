import type { ReactElement } from "react";

import { IconHolder, ListGroup, ListRow, SectionTitle } from "@/components/ui";
import { LIMITS } from "@/domain/limits";
import { IMPORT_LIMIT_MEGABYTES } from "@/services/assets/importAssets";
import { formatNumber } from "@/utils/formatNumber";

const STEPS = [
  {
    icon: "document-text-outline",
    title: "Choose a spreadsheet",
    subtitle: `CSV or Excel\nUp to ${IMPORT_LIMIT_MEGABYTES} MB and ${formatNumber(LIMITS.importRowCount)} rows`,
  },
  {
    icon: "eye-outline",
    title: "Check the preview",
    subtitle: "A known serial updates its asset",
  },
  {
    icon: "checkmark-done",
    title: "Import",
    subtitle: "Every row is saved, or none is",
  },
] as const;

export function ImportGuide(): ReactElement {
  return (
    <>
      <ListGroup>
        {STEPS.map(({ icon, ...texts }) => (
          <ListRow key={icon} {...texts} leading={<IconHolder icon={icon} />} />
        ))}
      </ListGroup>
      <SectionTitle>Column headings</SectionTitle>
      <ListGroup>
        <ListRow title="Required" subtitle="brand, model, serial" />
        <ListRow title="Optional" subtitle="kind, qr_value, name, location, customer_name" />
      </ListGroup>
    </>
  );
}
