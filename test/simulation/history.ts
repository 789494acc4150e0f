import fc from "fast-check";

const HOUR_MS = 3_600_000;

const PHONE_COUNT = 3;

const NETWORK_FAULTS = [
  "none",
  "lostRequest",
  "lostResponse",
  "errorBeforeCommit",
  "errorAfterCommit",
  "expiredToken",
  "loginPage",
  "editInFlight",
] as const;
export type NetworkFault = (typeof NETWORK_FAULTS)[number];

const ACTION_WEIGHTS = {
  editStep: 8,
  capturePhoto: 3,
  deletePhoto: 1,
  writeDiagnosis: 2,
  closeOrder: 2,
  reassignOrder: 2,
  toggleFlag: 1,
  createOrder: 1,
  freeStorage: 1,
  skewClock: 1,
  sync: 10,
};
export type ActionType = keyof typeof ACTION_WEIGHTS;

export interface Action {
  type: ActionType;
  phoneIndex: number;
  /** Picks among the orders on the phone. */
  orderSelector: number;
  /** Picks among fields, photos, assignees or clock offsets. */
  optionSelector: number;
  /** Applied to the requests of the action, in order. */
  faults: NetworkFault[];
  /** Kills the app at this boundary of an asynchronous device call, counted from 0. */
  crashIndex: number | null;
}

export const CLOCK_OFFSETS_MS = [0, HOUR_MS, -HOUR_MS, 8760 * HOUR_MS, -8760 * HOUR_MS];

const actionArbitrary: fc.Arbitrary<Action> = fc.record({
  type: fc.oneof(
    ...Object.entries(ACTION_WEIGHTS).map(([type, weight]) => ({
      arbitrary: fc.constant(type as ActionType),
      weight,
    })),
  ),
  phoneIndex: fc.nat(PHONE_COUNT - 1),
  orderSelector: fc.nat(5),
  optionSelector: fc.nat(59),
  faults: fc.array(
    fc.oneof(fc.constant<NetworkFault>("none"), fc.constantFrom(...NETWORK_FAULTS)),
    {
      maxLength: 5,
    },
  ),
  crashIndex: fc.oneof(
    { arbitrary: fc.constant(null), weight: 8 },
    { arbitrary: fc.nat(80), weight: 1 },
    { arbitrary: fc.nat(300), weight: 1 },
  ),
});

export const historyArbitrary = fc.noBias(
  fc.array(actionArbitrary, { maxLength: 60, size: "max" }),
);
