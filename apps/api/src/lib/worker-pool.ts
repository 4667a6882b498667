import { Piscina } from "piscina";
import { MINUTE } from "./clock";
import { workerFile } from "./paths";

type Tasks<Module> = { [Name in keyof Module]: Module[Name] extends (task: never) => unknown ? Module[Name] : never };
type PoolOptions = NonNullable<ConstructorParameters<typeof Piscina>[0]>;

const pools = new Map<string, Piscina>();

export interface WorkerPool<Module> {
  run<Name extends keyof Module & string>(
    name: Name,
    task: Parameters<Tasks<Module>[Name]>[0],
    signal?: AbortSignal,
  ): Promise<Awaited<ReturnType<Tasks<Module>[Name]>>>;
}

/** Runs the exports of `src/workers/<file>.worker.ts` off the event loop. Threads start on first use. */
export function workerPool<Module>(file: string, options: PoolOptions): WorkerPool<Module> {
  return {
    run(name, task, signal) {
      const pool =
        pools.get(file) ?? new Piscina({ filename: workerFile(file), minThreads: 0, idleTimeout: MINUTE, ...options });
      pools.set(file, pool);
      return pool.run(task, { name, signal });
    },
  };
}

export async function closeWorkerPools(): Promise<void> {
  const closing = [...pools.values()].map((pool) => pool.destroy());
  pools.clear();
  await Promise.all(closing);
}
