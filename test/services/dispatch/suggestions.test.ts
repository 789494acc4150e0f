import { randomUUID } from "node:crypto";

import type { AssetWrite } from "@/services/api/types";
import { listDeadlinePresets } from "@/services/dispatch/deadlines";
import { findChecklistSuggestion } from "@/services/dispatch/dispatchOptions";
import { createScenario } from "@/test/support/scenario";

describe("checklist suggestion", () => {
  /** Another asset has a newer order, with a checklist that the asset itself has never had. */
  async function arrangeAssets(otherAssetFields: Partial<AssetWrite>, hasOwnOrder: boolean) {
    const scenario = await createScenario();
    const { template, manager } = scenario.team;
    const otherTemplate = scenario.organization.templates.save({ ...template, id: randomUUID() });
    const asset = await scenario.createAsset({ model: "M4" });
    const otherAsset = await scenario.createAsset(otherAssetFields);
    if (hasOwnOrder) await scenario.createWorkOrder({ assetId: asset.id });
    await scenario.createWorkOrder({ assetId: otherAsset.id, templateId: otherTemplate.id });

    const { database } = (await scenario.signIn(manager)).workspace;
    const suggestion = await database.read((reader) => findChecklistSuggestion(reader, asset));
    return { suggestion, template, otherTemplate };
  }

  it("prefers the checklist last used on the asset itself", async () => {
    const { suggestion, template } = await arrangeAssets({ model: "M4" }, true);

    expect(suggestion).toEqual({ templateId: template.id, source: "asset" });
  });

  it("falls back to another asset of the same model", async () => {
    const { suggestion, otherTemplate } = await arrangeAssets({ model: "m4" }, false);

    expect(suggestion).toEqual({ templateId: otherTemplate.id, source: "model" });
  });

  it("ignores a model whose name only starts the same", async () => {
    const { suggestion } = await arrangeAssets({ model: "M4 fan" }, false);

    expect(suggestion).toBeNull();
  });
});

describe("deadline presets", () => {
  const getLabels = (now: Date) => listDeadlinePresets(now.getTime()).map(({ label }) => label);

  it("offers today during the working day", () => {
    expect(getLabels(new Date(2027, 2, 1, 9))).toContain("Today");
  });

  it("does not offer today in the evening", () => {
    expect(getLabels(new Date(2027, 2, 1, 18))).not.toContain("Today");
  });
});
