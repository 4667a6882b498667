import { readFileSync } from "node:fs";
import { strFromU8, unzipSync } from "fflate";
import { expect, press, signIn, test } from "./support/fixtures";

test("an admin about to delete a workspace downloads it, fresh each time", async ({ page, owner }) => {
  await signIn(page, owner, "settings/deletion");
  for (const serial of ["SN-FIRST", "SN-SECOND"]) {
    await owner.addEquipment(owner.vessel, { serial });
    const [download] = await Promise.all([page.waitForEvent("download"), press(page, "Download all data")]);
    expect(download.suggestedFilename()).toMatch(/^Marine Ledger export \d{4}-\d\d-\d\d\.zip$/);
    const zip = unzipSync(readFileSync(await download.path()));
    expect(strFromU8(zip["vessels/Sea Fox/equipment.csv"])).toContain(serial);
  }
});
