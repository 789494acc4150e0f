import type { JSX } from "hono/jsx/jsx-runtime";

import type { Verification } from "../verifyPdf";
import { Callout } from "./Callout";

function VerificationResult({ verification }: { verification: Verification }): JSX.Element {
  switch (verification.result) {
    case "original":
      return (
        <Callout tone="success" heading="This is the original">
          <p>Your file is identical to the report that the server received.</p>
        </Callout>
      );
    case "different":
      return (
        <Callout tone="danger" heading="This is not the original">
          <p>
            Your file was changed or saved again by another program, or it is a different report.
            Its SHA-256 is <span class="full-hash">{verification.sha256}</span>
          </p>
        </Callout>
      );
    case "refused":
      return (
        <Callout tone="danger" heading="The file could not be checked">
          <p>{verification.error.status === 422 ? "Choose a PDF." : verification.error.message}</p>
        </Callout>
      );
  }
}

interface VerificationCardProps {
  pdfSha256: string;
  verification: Verification | undefined;
}

export function VerificationCard({ pdfSha256, verification }: VerificationCardProps): JSX.Element {
  return (
    <section class="card" id="verify">
      <div class="section-heading">
        <h2>Is your PDF the original?</h2>
      </div>
      {verification && (
        <div role="status">
          <VerificationResult verification={verification} />
        </div>
      )}
      <form method="post" action="details#verify" enctype="multipart/form-data">
        <label for="file">
          Choose your copy to compare it with the original. The file is not stored.
        </label>
        <input id="file" name="file" type="file" accept="application/pdf,.pdf" required />
        <button class="button" type="submit">
          Check this PDF
        </button>
      </form>
      <div>
        <p class="muted small">SHA-256 of the original PDF</p>
        <code class="code">{pdfSha256}</code>
      </div>
    </section>
  );
}
