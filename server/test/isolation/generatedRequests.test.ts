import fc from "fast-check";
import { expect, it } from "vitest";

import { insertPasswordUser } from "../accounts/support/accounts";
import { operations, type Operation } from "./openApiOperations";
import {
  callRoute,
  createRouteFixture,
  createRouteServer,
  type RouteFixture,
} from "./routeFixture";
import { ACCOUNT_ROUTES, buildValidRequest } from "./routeRules";
import { buildArbitrary, invalidValueArbitrary, RUN_PARAMETERS } from "./schemaArbitrary";

const server = await createRouteServer();

function listKnownTexts(fixture: RouteFixture) {
  const { asset, template, rootCause, group, invitation, activeOrder, completedOrder } = fixture;
  return [
    ...[asset, template, rootCause, group, invitation, activeOrder, completedOrder].map(
      ({ id }) => id,
    ),
    fixture.technician.uid,
    fixture.photoPath,
    fixture.shareToken,
    invitation.secret,
    completedOrder.reportPath!,
    ...["visual", "measure", "overview", "intact", "voltage", "notes"],
  ];
}

/** Often changes only one of `validFields`, so that many requests get past validation. */
function buildFieldsArbitrary(schema, validFields: object | undefined, knownTexts: string[]) {
  const generatedFields = buildArbitrary(schema, knownTexts);
  const oneChangedField = fc
    .tuple(generatedFields, fc.nat(), fc.option(invalidValueArbitrary, { freq: 2 }))
    .map(([fields, index, invalidValue]) => {
      const entries = Object.entries(fields);
      const [key, value] = entries[index % entries.length] ?? ["unknown", null];
      return { ...(validFields ?? fields), [key]: invalidValue ?? value };
    });
  return fc.oneof(generatedFields, oneChangedField, oneChangedField);
}

function buildRequestArbitrary(operation: Operation, fixture: RouteFixture) {
  const knownTexts = listKnownTexts(fixture);
  const valid = buildValidRequest(operation.name, fixture);
  const validParameters = {
    id: fixture.invitation.id,
    token: fixture.shareToken,
    ...valid.parameters,
  };
  const properties = Object.fromEntries(
    operation.parameters.map(({ name, schema }) => [name, schema]),
  );
  const parameterSchema = { type: "object", properties, required: Object.keys(properties) };

  const withGeneratedParameters = fc.record({
    parameters: buildFieldsArbitrary(parameterSchema, validParameters, knownTexts),
    body: fc.constant(valid.body),
  });
  if (!operation.jsonBodySchema) return withGeneratedParameters;

  const withGeneratedBody = fc.record({
    parameters: fc.constant(validParameters),
    body: buildFieldsArbitrary(operation.jsonBodySchema, valid.body, knownTexts),
  });
  return fc.oneof(withGeneratedParameters, { arbitrary: withGeneratedBody, weight: 5 });
}

const operationsWithInput = operations.filter(
  ({ parameters, jsonBodySchema }) => parameters.length > 0 || jsonBodySchema,
);

it.each(operationsWithInput)("$name answers no generated request with 5xx", async (operation) => {
  const fixture = await createRouteFixture(server);
  const caller =
    operation.name in ACCOUNT_ROUTES ? await insertPasswordUser(server) : fixture.admin;

  const property = fc.asyncProperty(buildRequestArbitrary(operation, fixture), async (request) => {
    const { status } = await callRoute(server, operation, request, caller);
    expect(status).toBeLessThan(500);
  });

  await fc.assert(property, RUN_PARAMETERS);
});
