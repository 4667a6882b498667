import { execSync } from "node:child_process";
import { expect, test } from "vitest";
import { useServer } from "../../../test/server";
import { settings } from "../../config/settings";
import { vacuumDatabase } from "../../services/operations/background";
import { db, sqlTransaction } from ".";

const server = useServer();

const SHAPE = `
  SELECT concat_ws(' ', table_name, column_name, udt_name, datetime_precision, is_nullable, column_default) AS line
    FROM information_schema.columns WHERE table_schema = current_schema() AND table_name <> '_Migration'
  UNION ALL SELECT replace(indexdef, schemaname || '.', '') FROM pg_indexes
    WHERE schemaname = current_schema() AND tablename <> '_Migration'
  UNION ALL SELECT conname || pg_get_constraintdef(oid) FROM pg_constraint
    WHERE contype = 'f' AND connamespace = current_schema()::regnamespace
  UNION ALL SELECT typname || ' ' || enumlabel FROM pg_enum JOIN pg_type t ON t.oid = enumtypid
    WHERE typnamespace = current_schema()::regnamespace
  ORDER BY 1`;

test("the migrations make the tables that the Prisma schema describes", async () => {
  const fromSchema = execSync("npm run --silent migration", { encoding: "utf8" });
  await sqlTransaction(async (client) => {
    const migrated = (await client.query(SHAPE)).rows;
    await client.query("SAVEPOINT before; CREATE SCHEMA described; SET LOCAL search_path = described");
    await client.query(fromSchema);
    const described = (await client.query(SHAPE)).rows;
    await client.query("ROLLBACK TO before");
    expect(described.length).toBeGreaterThan(100);
    expect(migrated).toEqual(described);
  });
});

test("the embedded database is vacuumed, so rows that come and go do not grow it", async ({ skip }) => {
  skip(settings().DATABASE_URL !== undefined, "a PostgreSQL server has autovacuum");
  const size = async () => (await db().$queryRaw`SELECT pg_relation_size('"RateCounter"')::int AS bytes`)[0].bytes;
  const data = Array.from({ length: 2000 }, (_, index) => ({ key: `${index}`, count: 1, windowEnd: new Date() }));
  await db().rateCounter.createMany({ data });
  await db().rateCounter.deleteMany();
  expect(await size()).toBeGreaterThan(0);
  await vacuumDatabase.run();
  expect(await size()).toBe(0);
});

test("data from a newer release is refused", async () => {
  await db().$executeRaw`INSERT INTO "_Migration" VALUES ('9999_from_the_future')`;
  await expect(server.restart()).rejects.toThrow(/newer release \(migration 9999_from_the_future\)/);
});
