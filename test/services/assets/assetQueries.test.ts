import { listPastWorkOrders } from "@/services/assets/assetHistory";
import { findAssetByCode, listAssets, type AssetFilter } from "@/services/assets/assetQueries";
import { createCompletedOrder } from "@/test/support/completedOrder";
import { createScenario, type Scenario } from "@/test/support/scenario";

let scenario: Scenario;

beforeEach(async () => {
  scenario = await createScenario();
});

async function findIdByCode(code: string, orgId = scenario.team.orgId) {
  const { database } = (await scenario.signIn()).workspace;
  return (await database.read((reader) => findAssetByCode(reader, orgId, code)))?.id;
}

async function listSerials(filter: Partial<AssetFilter>) {
  const { database, orgId } = (await scenario.signIn()).workspace;
  const assets = await database.read((reader) =>
    listAssets(reader, orgId, { searchText: "", kind: null, ...filter }, 50),
  );
  return assets.map((asset) => asset.serial);
}

describe("lookup by code", () => {
  it("prefers a QR value to another asset's serial", async () => {
    await scenario.createAsset({ serial: "A-100" });
    const labeled = await scenario.createAsset({ qrValue: "A-100" });

    expect(await findIdByCode("A-100")).toBe(labeled.id);
  });

  it("ignores the case of a serial and the spaces around it", async () => {
    const asset = await scenario.createAsset({ serial: "ÖL-7b" });

    expect(await findIdByCode("  öl-7B ")).toBe(asset.id);
  });

  it("does not find another organization's asset", async () => {
    await scenario.createAsset({ serial: "A-100" });

    expect(await findIdByCode("A-100", "another-organization")).toBeUndefined();
  });
});

describe("search", () => {
  it.each(["hm4", "halden", "pump", "feed", "munchen", "dairy", "_"])(
    "matches %j",
    async (searchText) => {
      await scenario.createAsset({
        serial: "HM4_1",
        brand: "Halden",
        model: "Pump motor",
        name: "Feed",
        location: "München",
        customerName: "Riverside Dairy",
      });
      await scenario.createAsset({ serial: "X-2", qrValue: "Q-2" });

      expect(await listSerials({ searchText })).toEqual(["HM4_1"]);
    },
  );

  it("filters by kind", async () => {
    await scenario.createAsset({ serial: "E-1" });
    await scenario.createAsset({ serial: "P-1", kind: "part" });

    expect(await listSerials({ kind: "part" })).toEqual(["P-1"]);
  });
});

it("pages an asset's history from the latest order", async () => {
  const { id: assetId } = await scenario.createAsset();
  await createCompletedOrder(scenario, { assetId });
  const latest = await createCompletedOrder(scenario, { assetId });
  const { database } = (await scenario.signIn()).workspace;

  const history = await database.read((reader) => listPastWorkOrders(reader, assetId, 1));

  expect(history.map((item) => item.workOrder.id)).toEqual([latest.id]);
});
