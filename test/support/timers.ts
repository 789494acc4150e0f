/** New timeouts advance only as a query polls, so a slow machine cannot make one expire early. */
export function stopRealTimers() {
  jest.useFakeTimers({ doNotFake: ["Date", "nextTick", "queueMicrotask", "setImmediate"] });
}
