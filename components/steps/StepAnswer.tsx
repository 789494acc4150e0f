import type { ReactElement } from "react";

import { Badge, Card, Field, Row, Text } from "@/components/ui";
import type { FieldDef, FieldValue } from "@/domain/checklist";
import { isFailingValue } from "@/domain/checks";
import type { ReadingSeries } from "@/services/readings/readingSeries";
import { formatFieldValue, getFailureLabel } from "@/utils/formatInspection";
import { formatRange } from "@/utils/formatNumber";
import { capitalizeFirstLetter } from "@/utils/formatText";

import { ReadingTrend } from "./ReadingTrend";

interface StepAnswerProps {
  field: FieldDef;
  value: FieldValue | undefined;
  series: ReadingSeries | undefined;
}

/** The read-only form of a field. */
export function StepAnswer({ field, value, series }: StepAnswerProps): ReactElement {
  const passRange = formatRange(field.passMin, field.passMax, field.unit);
  const measuredValue = typeof value === "number" ? value : null;

  return (
    <Card>
      <Field label={field.label} labelDetail={passRange && `Pass range ${passRange}`}>
        <Row isWrapping>
          <Text
            selectable
            variant={measuredValue === null ? "body" : "measurement"}
            color={value === undefined ? "textMuted" : "text"}
          >
            {formatFieldValue(field, value)}
          </Text>
          {isFailingValue(field, value) && (
            <Badge
              label={capitalizeFirstLetter(getFailureLabel(field))}
              tone="danger"
              icon="warning"
            />
          )}
        </Row>
      </Field>
      {series && <ReadingTrend series={series} currentValue={measuredValue} />}
    </Card>
  );
}
