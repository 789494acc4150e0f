/**
 * Runs before and after each asynchronous device call, such as `files.moveIn` or `sqlite.run`.
 * It can delay the call, fail it by throwing, or kill the app by calling `restart()`.
 */
export type CallInterceptor = (call: {
  name: string;
  phase: "before" | "after";
  parameters: unknown[];
}) => void | Promise<void>;

type AsyncFunction = (...parameters: never[]) => Promise<unknown>;

const waitForever = () => new Promise<never>(() => {});

/** One run of the app. After `kill()`, no call made through it has an effect or settles. */
export class AppProcess {
  isAlive = true;
  private readonly killListeners: (() => void)[] = [];

  constructor(private readonly interceptors: ReadonlySet<CallInterceptor>) {}

  onKill(listener: () => void) {
    this.killListeners.push(listener);
  }

  kill() {
    this.isAlive = false;
    for (const listener of this.killListeners.splice(0)) listener();
  }

  bindFunction<Callee extends AsyncFunction>(name: string, callee: Callee): Callee {
    const callWhileAlive = async (...parameters: never[]) => {
      try {
        for (const intercept of this.interceptors) {
          if (this.isAlive) await intercept({ name, phase: "before", parameters });
        }
        if (!this.isAlive) return waitForever();
        const result = await callee(...parameters);
        for (const intercept of this.interceptors) {
          if (this.isAlive) await intercept({ name, phase: "after", parameters });
        }
        return this.isAlive ? result : waitForever();
      } catch (error) {
        if (this.isAlive) throw error;
        return waitForever();
      }
    };
    return callWhileAlive as Callee;
  }

  bindService<Service extends Record<keyof Service, AsyncFunction>>(
    name: string,
    service: Service,
  ): Service {
    const entries = Object.entries<AsyncFunction>(service).map(([methodName, method]) => [
      methodName,
      this.bindFunction(`${name}.${methodName}`, method),
    ]);
    return Object.fromEntries(entries);
  }

  /** Adds `listener` to `listeners` until it unsubscribes or the process is killed. */
  subscribe<Listener>(listeners: Set<Listener>, listener: Listener) {
    const unsubscribe = () => void listeners.delete(listener);
    if (this.isAlive) listeners.add(listener);
    this.onKill(unsubscribe);
    return unsubscribe;
  }
}
