import { expect } from "vitest";
import { manualPdf } from "../../apps/api/test/manual-fixture";

export const manualUpload = async (vessel, fields = {}) => ({
  vesselId: vessel.id,
  kind: "manual",
  file: new File([await manualPdf()], "Generator manual.pdf"),
  ...fields,
});

export const untilRead = (client, { id }) =>
  expect.poll(async () => (await client.ok("getDocument", { id })).indexStatus).toBe("ready");
