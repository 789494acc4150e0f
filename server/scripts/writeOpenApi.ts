import { writeFileSync } from "node:fs";

import { buildOpenApiDocument } from "../src/routes";

const outputUrl = new URL("../openapi.json", import.meta.url);
writeFileSync(outputUrl, `${JSON.stringify(buildOpenApiDocument(), null, 2)}\n`);
