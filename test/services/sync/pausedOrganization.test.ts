import { listQueueCounts } from "@/services/sync/queueQueries";
import { saveStepInputs } from "@/services/workOrders/stepInputs";
import { createAssignedOrder } from "@/test/support/assignedOrder";
import type { Scenario } from "@/test/support/scenario";

const ACCESS_SETTERS = {
  membership_removed: ({ organization, team }: Scenario, hasAccess: boolean) =>
    organization.updateMember(team.technician.uid, { active: hasAccess }),
  totp_required: ({ organization }: Scenario, hasAccess: boolean) =>
    organization.updateSettings({ requireTotp: !hasAccess }),
};

describe.each(Object.entries(ACCESS_SETTERS))(
  "an organization that answers %s",
  (pauseCode, setAccess) => {
    async function syncWithoutAccess() {
      const order = await createAssignedOrder();
      await saveStepInputs(order.phone.workspace, order.measureStep, { voltage: "24" });
      setAccess(order.scenario, false);
      await order.phone.sync();
      return order;
    }

    it("pauses its queue and refuses nothing", async () => {
      const { phone } = await syncWithoutAccess();

      const counts = await phone.state.userSession.context.database.read(listQueueCounts);

      expect(counts).toMatchObject([{ pendingCount: 2, refusedCount: 0, pauseCode }]);
    });

    it("resumes by itself once access is back", async () => {
      const { scenario, phone, woId } = await syncWithoutAccess();

      setAccess(scenario, true);
      await phone.state.userSession.scheduler.syncNow();

      expect((await scenario.fetchWorkOrder(woId)).stepResults).toHaveLength(1);
    });
  },
);
