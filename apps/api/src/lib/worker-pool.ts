import { Piscina } from "piscina";
import { Tinypool } from "tinypool";
import { MINUTE } from "./clock";
import { workerFile } from "./paths";

type Tasks<Module> = { [Name in keyof Module]: Module[Name] extends (task: never) => unknown ? Module[Name] : never };
type PoolOptions = NonNullable<ConstructorParameters<typeof Piscina>[0]>;

const pools = new Map<string, Piscina | Tinypool>();

export interface WorkerPool<Module> {
  run<Name extends keyof Module & string>(
    name: Name,
    task: Parameters<Tasks<Module>[Name]>[0],
    signal?: AbortSignal,
  ): Promise<Awaited<ReturnType<Tasks<Module>[Name]>>>;
}

function lazyPool<Module>(file: string, create: (filename: string) => Piscina | Tinypool): WorkerPool<Module> {
  return {
    run(name, task, signal) {
      const pool = pools.get(file) ?? create(workerFile(file));
      pools.set(file, pool);
      return pool.run(task, { name, signal });
    },
  };
}

/** Runs the exports of `src/workers/<file>.worker.ts` off the event loop. Threads start on first use. */
export const workerPool = <Module>(file: string, options: PoolOptions): WorkerPool<Module> =>
  lazyPool(file, (filename) => new Piscina({ filename, minThreads: 0, idleTimeout: MINUTE, ...options }));

/** The same in child processes, for work that takes hundreds of megabytes: a thread that ends does not give them back. */
export const processPool = <Module>(
  file: string,
  options: { maxThreads: number; idleTimeout: number },
): WorkerPool<Module> =>
  lazyPool(
    file,
    (filename) =>
      new Tinypool({ filename, runtime: "child_process", serialization: "advanced", minThreads: 0, ...options }),
  );

export async function closeWorkerPools(): Promise<void> {
  const closing = [...pools.values()].map((pool) => pool.destroy());
  pools.clear();
  await Promise.all(closing);
}
