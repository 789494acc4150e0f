import { readFileSync } from "node:fs";

export const openApiDocument = JSON.parse(
  readFileSync(new URL("../../openapi.json", import.meta.url), "utf8"),
);

/** Every documented route. `name` reads like `GET /orgs/{org}`. */
export const operations = Object.keys(openApiDocument.paths).flatMap((path) =>
  Object.keys(openApiDocument.paths[path]).map((method) => {
    const { parameters = [], requestBody } = openApiDocument.paths[path][method];
    return {
      name: `${method.toUpperCase()} ${path}`,
      method: method.toUpperCase(),
      path,
      parameters,
      jsonBodySchema: requestBody?.content["application/json"]?.schema,
    };
  }),
);

export type Operation = (typeof operations)[number];
