/** Rejects if `operation` has not settled after `timeoutMs`. The operation is not canceled. */
export async function rejectAfterTimeout<Result>(
  operation: Promise<Result>,
  operationName: string,
  timeoutMs: number,
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    const message = `${operationName} timed out after ${timeoutMs} ms`;
    timer = setTimeout(() => reject(new Error(message)), timeoutMs);
  });
  try {
    return await Promise.race([operation, timeout]);
  } finally {
    clearTimeout(timer);
  }
}

const TICK_INTERVAL_MS = 1000;

interface StallMonitor {
  signal: AbortSignal;
  reportProgress(): void;
}

/**
 * Aborts `transfer` and rejects once it has reported no progress for `timeoutMs`. It counts timer
 * ticks instead of reading the clock, so the time that the app spends suspended is not a stall.
 */
export async function runWithStallTimeout<Result>(
  timeoutMs: number,
  transfer: (monitor: StallMonitor) => Promise<Result>,
  controller = new AbortController(),
): Promise<Result> {
  let idleMs = 0;
  let timer: ReturnType<typeof setInterval> | undefined;
  const stall = new Promise<never>((_resolve, reject) => {
    timer = setInterval(() => {
      idleMs += TICK_INTERVAL_MS;
      if (idleMs < timeoutMs) return;
      reject(new Error(`The transfer made no progress for ${timeoutMs} ms`));
      controller.abort();
    }, TICK_INTERVAL_MS);
  });
  const reportProgress = (): void => {
    idleMs = 0;
  };
  try {
    return await Promise.race([transfer({ signal: controller.signal, reportProgress }), stall]);
  } finally {
    clearInterval(timer);
  }
}
