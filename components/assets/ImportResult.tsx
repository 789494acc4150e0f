import type { ReactElement } from "react";

import {
  Badge,
  IconHolder,
  ListGroup,
  ListRow,
  Notice,
  Row,
  SectionTitle,
  StatTile,
} from "@/components/ui";
import { getAssetTitle } from "@/domain/asset";
import type { AssetImportResult } from "@/services/api/types";
import { formatCount, formatNumber } from "@/utils/formatNumber";
import { joinDetails } from "@/utils/formatText";

const ACTION_BADGES = {
  create: { label: "New", tone: "success" },
  update: { label: "Updated", tone: "info" },
  unchanged: { label: "Unchanged", tone: "neutral" },
} as const;

interface ImportResultProps {
  result: AssetImportResult;
}

function ImportErrors({ result: { errors, errorCount } }: ImportResultProps): ReactElement {
  return (
    <>
      <Notice
        tone="danger"
        title={`${formatCount(errorCount, "problem")} in this file`}
        message="Nothing was imported. Correct the file, then choose it again."
      />
      {errors.length < errorCount && (
        <SectionTitle>{`First ${errors.length} problems`}</SectionTitle>
      )}
      <ListGroup>
        {errors.map(({ row, column, message }, errorIndex) => (
          <ListRow
            key={errorIndex}
            title={joinDetails(row !== null && `Row ${row}`, column) || "Whole file"}
            subtitle={message}
            leading={<IconHolder icon="alert" tone="danger" size={32} />}
          />
        ))}
      </ListGroup>
    </>
  );
}

function ImportChanges({ result }: ImportResultProps): ReactElement {
  const { applied, createdCount, updatedCount, unchangedCount, preview } = result;
  const rowCount = createdCount + updatedCount + unchangedCount;
  const rowSummary = `${preview.length} of ${formatCount(rowCount, "row")}`;
  return (
    <>
      {applied && (
        <Notice
          tone="success"
          title="Import complete"
          message="Every phone gets these assets at its next sync."
        />
      )}
      <Row isWrapping>
        <StatTile label="New" value={formatNumber(createdCount)} valueColor="success" />
        <StatTile label="Updated" value={formatNumber(updatedCount)} valueColor="info" />
        <StatTile label="Unchanged" value={formatNumber(unchangedCount)} />
      </Row>
      <SectionTitle>{joinDetails(applied ? "Imported" : "Preview", rowSummary)}</SectionTitle>
      <ListGroup>
        {preview.map((asset) => (
          <ListRow
            key={asset.row}
            title={getAssetTitle(asset)}
            subtitle={joinDetails(`Row ${asset.row}`, `SN ${asset.serial}`)}
            trailing={<Badge {...ACTION_BADGES[asset.action]} />}
          />
        ))}
      </ListGroup>
    </>
  );
}

export function ImportResult({ result }: ImportResultProps): ReactElement {
  return (
    <>
      {result.warnings.map((warning) => (
        <Notice key={warning} tone="primary" message={warning} />
      ))}
      {result.errorCount > 0 ? <ImportErrors result={result} /> : <ImportChanges result={result} />}
    </>
  );
}
