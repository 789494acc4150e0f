import { setTimeout } from "node:timers/promises";

import { saveAsset, type AssetFields } from "@/services/assets/assetCommands";
import { ASSETS, findRecord } from "@/services/database/editableRecords";
import type { Phone } from "@/test/support/phone";

import { describeContract } from "./backends";

describeContract("two managers who edit one asset offline", (createFixture) => {
  async function createTwoPhones() {
    const { team, signIn, workOrder } = await createFixture();
    const { assetId } = workOrder;
    const earlierPhone = await signIn(team.manager);
    const laterPhone = await signIn(team.admin);

    const getAsset = async ({ workspace }: Phone) =>
      (await workspace.database.read((reader) => findRecord(reader, ASSETS, assetId)))!;
    const editAsset = async (phone: Phone, changes: Partial<AssetFields>) =>
      saveAsset(phone.workspace, { assetId, fields: { ...(await getAsset(phone)), ...changes } });
    return { earlierPhone, laterPhone, getAsset, editAsset };
  }

  describe.each([
    ["earlier", "earlierPhone", "laterPhone"],
    ["later", "laterPhone", "earlierPhone"],
  ] as const)("when the %s edit syncs first", (_, firstToSync, lastToSync) => {
    async function syncEdits(earlierEdit: Partial<AssetFields>, laterEdit: Partial<AssetFields>) {
      const phones = await createTwoPhones();
      await phones.editAsset(phones.earlierPhone, earlierEdit);
      await setTimeout(5);
      await phones.editAsset(phones.laterPhone, laterEdit);
      await phones[firstToSync].sync();
      await phones[lastToSync].sync();
      return phones.getAsset(phones[lastToSync]);
    }

    it("keeps both edits of different fields", async () => {
      const asset = await syncEdits({ location: "Roof" }, { name: "Chiller 2" });

      expect(asset).toMatchObject({ location: "Roof", name: "Chiller 2" });
    });

    it("keeps the later edit of one field", async () => {
      const asset = await syncEdits({ location: "Roof" }, { location: "Basement" });

      expect(asset.location).toBe("Basement");
    });
  });

  it("undoes an edit whose response was lost", async () => {
    const { earlierPhone: phone, getAsset, editAsset } = await createTwoPhones();
    await editAsset(phone, { location: "Roof" });
    await editAsset(phone, { name: "Chiller 2" });
    phone.device.network.dropNextResponse("/batch");
    await phone.sync();

    await editAsset(phone, { location: null });
    await phone.sync();

    expect(await getAsset(phone)).toMatchObject({ location: null, name: "Chiller 2" });
  });
});
