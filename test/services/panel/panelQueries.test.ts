import { getShortReference } from "@/domain/workOrder";
import type { Reader } from "@/services/database/database";
import { EMPTY_PANEL_FILTER, UNASSIGNED, type PanelFilter } from "@/services/panel/panelFilter";
import { countPanelItems, listPanelItems, type PanelView } from "@/services/panel/panelQueries";
import { createWorkOrder, startWorkOrder } from "@/services/workOrders/workOrderCommands";
import { createCompletedOrder } from "@/test/support/completedOrder";
import type { Phone } from "@/test/support/phone";
import { createScenario, type Scenario } from "@/test/support/scenario";

const DEFAULT_VIEW: PanelView = { tab: "active", filter: EMPTY_PANEL_FILTER, isNewestFirst: false };
const PAGE = { limit: 50, nowMs: Date.now() };

const getTimeInDays = (dayCount: number) =>
  new Date(Date.now() + dayCount * 86_400_000).toISOString();

async function listIds({ workspace }: Phone, view: Partial<PanelView> = {}) {
  const items = await workspace.database.read((reader) =>
    listPanelItems(reader, workspace, { ...DEFAULT_VIEW, ...view }, PAGE),
  );
  return items.map((item) => item.workOrder.id);
}

const filterIds = (phone: Phone, filter: Partial<PanelFilter>) =>
  listIds(phone, { filter: { ...EMPTY_PANEL_FILTER, ...filter } });

function getCounts({ workspace }: Phone, filter: Partial<PanelFilter> = {}) {
  return workspace.database.read((reader) =>
    countPanelItems(reader, workspace, { ...EMPTY_PANEL_FILTER, ...filter }, PAGE.nowMs),
  );
}

let scenario: Scenario;
const signInAsManager = () => scenario.signIn(scenario.team.manager);

beforeEach(async () => {
  scenario = await createScenario();
});

async function createUnnumberedOrder(deadline = getTimeInDays(1)) {
  const asset = await scenario.createAsset();
  const phone = await signInAsManager();
  const woId = await createWorkOrder(phone.workspace, {
    assetId: asset.id,
    templateId: scenario.team.template.id,
    templateVersion: 1,
    priority: "normal",
    deadline,
  });
  return { phone, woId };
}

describe("sort", () => {
  it("ranks by failure, then progress, then priority, then deadline", async () => {
    const later = await scenario.createWorkOrder({ deadline: getTimeInDays(2) });
    const sooner = await scenario.createWorkOrder({ deadline: getTimeInDays(1) });
    const high = await scenario.createWorkOrder({ priority: "high", deadline: getTimeInDays(3) });
    const started = await scenario.createWorkOrder({ priority: "low" });
    const failed = await scenario.createWorkOrder({ priority: "low", flagged: true });
    const phone = await scenario.signIn();
    await startWorkOrder(phone.workspace, started.id);

    expect(await listIds(phone)).toEqual([failed.id, started.id, high.id, sooner.id, later.id]);
  });

  it("breaks a tie by number, with an unnumbered order last", async () => {
    const deadline = getTimeInDays(1);
    const first = await scenario.createWorkOrder({ deadline });
    const second = await scenario.createWorkOrder({ deadline });
    const { phone, woId } = await createUnnumberedOrder(deadline);

    expect(await listIds(phone)).toEqual([first.id, second.id, woId]);
  });

  it("lists the latest order first on request", async () => {
    const older = await scenario.createWorkOrder({
      priority: "emergency",
      updatedAt: getTimeInDays(-1),
    });
    const { phone, woId } = await createUnnumberedOrder();

    expect(await listIds(phone, { isNewestFirst: true })).toEqual([woId, older.id]);
  });
});

describe("search", () => {
  it("finds an order by its number", async () => {
    await scenario.createWorkOrder();
    const { id, number } = await scenario.createWorkOrder();

    expect(await filterIds(await scenario.signIn(), { searchText: `#${number}` })).toEqual([id]);
  });

  it("finds an order by its short reference, also once it has a number", async () => {
    await scenario.createWorkOrder();
    const { phone, woId } = await createUnnumberedOrder();
    await phone.sync();

    expect(await filterIds(phone, { searchText: getShortReference(woId) })).toEqual([woId]);
  });

  it.each(["muller PUMP", "hm4-0029", "%"])(
    "finds an order by its asset with %j",
    async (searchText) => {
      const asset = await scenario.createAsset({
        brand: "Müller",
        model: "50% pump",
        serial: "HM4-002918",
      });
      const { id } = await scenario.createWorkOrder({ assetId: asset.id });
      await scenario.createWorkOrder();

      expect(await filterIds(await scenario.signIn(), { searchText })).toEqual([id]);
    },
  );

  it.each(["_", "' OR 1=1 --"])("treats %j as plain text", async (searchText) => {
    await scenario.createWorkOrder();

    expect(await filterIds(await scenario.signIn(), { searchText })).toEqual([]);
  });
});

describe("filters", () => {
  it.each([
    ["assignee", () => ({ assigneeUid: scenario.team.secondTechnician.uid })],
    ["group", () => ({ groupId: scenario.team.groupId })],
    ["priority", () => ({ priority: "high" as const })],
  ])("filters by %s", async (_name, getFields) => {
    await scenario.createWorkOrder();
    const { id } = await scenario.createWorkOrder(getFields());

    expect(await filterIds(await signInAsManager(), getFields())).toEqual([id]);
  });

  it("finds the orders with no assignee", async () => {
    await scenario.createWorkOrder();
    const { id } = await scenario.createWorkOrder({ assigneeUid: null });

    expect(await filterIds(await signInAsManager(), { assigneeUid: UNASSIGNED })).toEqual([id]);
  });

  it("counts only active orders as overdue", async () => {
    await scenario.createWorkOrder();
    await scenario.createWorkOrder({ deadline: getTimeInDays(-1) });
    await createCompletedOrder(scenario, { deadline: getTimeInDays(-1) });

    const counts = await getCounts(await signInAsManager(), { isOverdueOnly: true });

    expect(counts).toEqual({ active: 1, open: 1, in_progress: 0, completed: 0 });
  });
});

describe("counts", () => {
  it("moves an order between counts when its status changes", async () => {
    await scenario.createWorkOrder();
    const { id } = await scenario.createWorkOrder();
    const phone = await scenario.signIn();

    await startWorkOrder(phone.workspace, id);
    await phone.sync();

    expect(await getCounts(phone)).toEqual({ active: 2, open: 1, in_progress: 1, completed: 0 });
  });

  it("drops an order that was reassigned, before and after its row is deleted", async () => {
    const { id } = await scenario.createWorkOrder();
    const phone = await scenario.signIn();
    await scenario.updateWorkOrder(id, { assigneeUid: scenario.team.secondTechnician.uid });

    await phone.sync();
    const countsBeforeDeletion = await getCounts(phone);
    await phone.state.userSession.recoverInterruptedWork();

    expect([countsBeforeDeletion.active, (await getCounts(phone)).active]).toEqual([0, 0]);
  });

  it.each([
    ["technician", 1],
    ["manager", 1],
    ["secondTechnician", 0],
  ] as const)(
    "shows the %s %i of the technician's completed orders",
    async (role, expectedCount) => {
      await createCompletedOrder(scenario);
      const phone = await scenario.signIn(scenario.team[role]);

      expect((await getCounts(phone)).completed).toBe(expectedCount);
      expect(await listIds(phone, { tab: "completed" })).toHaveLength(expectedCount);
    },
  );
});

describe("query plans", () => {
  /** Runs `query` and returns SQLite's plan for it. */
  async function explain(phone: Phone, query: (reader: Reader) => Promise<unknown>) {
    const plan: string[] = [];
    await phone.workspace.database.read((reader) =>
      query({
        ...reader,
        async getAll(sql, parameters) {
          const rows = await reader.getAll<{ detail: string }>(
            `EXPLAIN QUERY PLAN ${sql}`,
            parameters,
          );
          plan.push(...rows.map((row) => row.detail));
          return [];
        },
      }),
    );
    return plan.join("\n");
  }

  const views = (["active", "open", "in_progress", "completed"] as const).flatMap((tab) =>
    [false, true].map((isNewestFirst) => ({ ...DEFAULT_VIEW, tab, isNewestFirst })),
  );

  it.each(views)(
    "reads $tab (newest first: $isNewestFirst) from an index, unsorted",
    async (view) => {
      const phone = await scenario.signIn();

      const plan = await explain(phone, (reader) =>
        listPanelItems(reader, phone.workspace, view, PAGE),
      );

      expect(plan).toMatch(/SEARCH work_orders USING INDEX/);
      expect(plan).not.toMatch(/SCAN|TEMP B-TREE/);
    },
  );

  it("counts without reading the orders", async () => {
    const phone = await scenario.signIn();

    const plan = await explain(phone, (reader) =>
      countPanelItems(reader, phone.workspace, EMPTY_PANEL_FILTER, PAGE.nowMs),
    );

    expect(plan).toMatch(/^SEARCH work_order_counts USING PRIMARY KEY[^\n]*$/);
  });
});
