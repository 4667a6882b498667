import { afterAll, describe, expect, onTestFinished, test, vi } from "vitest";
import { startMailbox } from "../../../test/mailbox";
import { draftOrder, grainyPhoto, readPdf } from "../../../test/orders";
import { travel, useServer } from "../../../test/server";
import { DAY } from "../../lib/clock";
import { db } from "../../lib/database";
import { renderer } from "./render";

const mailbox = await startMailbox();
afterAll(() => mailbox.stop());
const server = useServer(() => ({ SMTP_URL: mailbox.url, PUBLIC_URL: "https://ledger.example.test" }));
const year = new Date().getUTCFullYear();

const pdfOf = async (owner, id, revision) => (await owner.call("getWorkOrderPdf", { id, revision })).bytes;
const tokenOf = async (id) => (await db().workOrder.findUnique({ where: { id } })).linkToken;

async function issuedOrder(fields = {}, shopFields = {}) {
  const fleet = await server.newOwner();
  const { owner, vessel, vesselId, workspaceId } = fleet;
  const item = await owner.addEquipment(vessel, { serial: "SN123" });
  const shop = await owner.ok("createShop", {
    workspaceId,
    name: "Yard",
    email: `${vesselId}@yard.test`,
    ...shopFields,
  });
  const { id } = await draftOrder(owner, vesselId, { equipmentId: item.id, shopId: shop.id, ...fields });
  const order = await owner.ok("issueWorkOrder", { id });
  const mailState = async () => (await owner.ok("getWorkOrder", { id })).mail;
  return { ...fleet, item, shop, id, order, token: await tokenOf(id), mailState };
}

describe("drafts", () => {
  test("a chat has one draft, also under a double tap, and catching up keeps edits", async () => {
    const { owner, vesselId } = await server.newOwner();
    const { id: sessionId } = await owner.ok("createSession", {
      vesselId,
      symptom: "Bilge pump runs on",
      faultCode: "E-42",
    });
    const [draft, twin] = await Promise.all([1, 2].map(() => owner.ok("createWorkOrder", { sessionId })));
    expect(twin.id).toBe(draft.id);
    expect(draft).toMatchObject({
      status: "draft",
      number: null,
      faultSummary: "Bilge pump runs on",
      contactEmail: owner.email,
    });
    expect(draft.codes).toMatchObject([{ code: "E-42" }]);

    const parts = [{ partNo: "FS-9", desc: "Float switch", qty: 2, source: { kind: "ledger" } }];
    await owner.ok("updateWorkOrder", { id: draft.id, parts, rootCause: "Stuck float" });
    const { key } = await owner.ok("createPhoto", { vesselId, file: await grainyPhoto(400, 300) });
    await owner.call("sendMessage", { sessionId, text: "Here is the pump", photoKeys: [key] });
    const caught = await owner.ok("catchUpWorkOrder", { id: draft.id });
    expect(caught).toMatchObject({
      photoKeys: [key],
      rootCause: "Stuck float",
      certainty: "suspected",
      messagesRead: 2,
    });
    expect(caught.parts[0]).toEqual({ ...parts[0], source: { kind: "user" } });
  });

  test("strangers, contractors and foreign ids are refused", async () => {
    const { owner, id, order, workspaceId, shop } = await issuedOrder();
    const other = await issuedOrder();
    const contractor = await server.newCrew(workspaceId, "contractor");
    const { key } = await other.owner.ok("createPhoto", {
      vesselId: other.vesselId,
      file: await grainyPhoto(400, 300),
    });
    for (const edit of [{ shopId: other.shop.id }, { photoKeys: [key] }, { equipmentId: other.item.id }])
      expect((await owner.call("updateWorkOrder", { id, ...edit })).status).toBe(404);
    for (const route of [
      "updateWorkOrder",
      "issueWorkOrder",
      "catchUpWorkOrder",
      "revokeShopLink",
      "deleteWorkOrder",
    ]) {
      expect((await other.owner.call(route, { id })).status).toBe(404);
      expect((await contractor.call(route, { id })).status).toBe(403);
    }
    expect((await other.owner.call("getWorkOrderPdf", { id })).status).toBe(404);
    expect((await other.owner.call("getShop", { id: shop.id })).status).toBe(404);
    expect((await contractor.call("createWorkOrder", { sessionId: order.sessionId })).status).toBe(403);
    expect((await owner.call("deleteWorkOrder", { id })).status).toBe(409);
  });
});

describe("numbers and revisions", () => {
  test("orders issued at once, each tapped twice, are numbered with no gap or repeat", async () => {
    const { owner, vesselId, workspaceId } = await server.newOwner("pro");
    const sister = await owner.ok("createVessel", { workspaceId, name: "Sea Hare" });
    const drafts = await Promise.all([...Array(8).keys()].map((n) => draftOrder(owner, n % 2 ? vesselId : sister.id)));
    const issued = await Promise.all([...drafts, ...drafts].map(({ id }) => owner.ok("issueWorkOrder", { id })));
    expect(issued.slice(8).map(({ pdfKey }) => pdfKey)).toEqual(issued.slice(0, 8).map(({ pdfKey }) => pdfKey));
    expect(
      issued
        .slice(8)
        .map(({ number }) => number)
        .sort(),
    ).toEqual(drafts.map((_, n) => `WO-${year}-000${n + 1}`));
    for (const { id, number, revision } of issued.slice(8)) {
      expect(revision).toBe(1);
      expect((await readPdf(await pdfOf(owner, id)))[0].text).toContain(number);
    }
  });

  test("a failed render or a dead lease uses up no number, an edit during the render is printed, and a year starts anew", async () => {
    const { owner, vesselId, workspaceId } = await server.newOwner();
    const [{ id, sessionId }, next] = [await draftOrder(owner, vesselId), await draftOrder(owner, vesselId)];
    const { run } = renderer;
    const spy = vi.spyOn(renderer, "run").mockRejectedValueOnce(new Error("render failed on purpose"));
    onTestFinished(() => spy.mockRestore());
    expect((await owner.call("issueWorkOrder", { id })).status).toBe(500);
    await db().workOrderCounter.updateMany({ where: { workspaceId }, data: { leaseId: id, leaseEndsAt: new Date(0) } });
    spy.mockImplementationOnce((...task) =>
      owner.ok("updateWorkOrder", { id, location: "Berth 12" }).then(() => run(...task)),
    );
    expect(await owner.ok("issueWorkOrder", { id })).toMatchObject({ number: `WO-${year}-0001`, status: "issued" });
    expect((await readPdf(await pdfOf(owner, id)))[0].text).toContain("Berth 12");
    expect((await owner.ok("getSession", { id: sessionId })).status).toBe("dispatched");

    travel(Date.UTC(year + 1, 0, 2) - Date.now());
    owner.token = (await owner.ok("signIn", { email: owner.email, password: owner.password })).token;
    expect((await owner.ok("issueWorkOrder", { id: next.id })).number).toBe(`WO-${year + 1}-0001`);
  });

  test("an edit opens the next revision, keeps the status, and leaves the old PDF as it was", async () => {
    const { owner, id, order } = await issuedOrder();
    const first = await pdfOf(owner, id);
    await owner.ok("sendWorkOrder", { id, via: "share" });
    expect((await owner.ok("updateWorkOrder", { id, parts: order.parts, urgency: order.urgency })).revising).toBe(
      false,
    );
    expect(await owner.ok("updateWorkOrder", { id, faultSummary: "Now it smokes" })).toMatchObject({
      status: "sent",
      revising: true,
    });
    expect((await owner.call("sendWorkOrder", { id, via: "email" })).status).toBe(409);
    expect(await owner.ok("issueWorkOrder", { id })).toMatchObject({
      number: order.number,
      revision: 2,
      sentRevision: 1,
      status: "sent",
    });
    expect((await pdfOf(owner, id, 1)).equals(first)).toBe(true);
    expect((await readPdf(await pdfOf(owner, id)))[0].text).toContain("Now it smokes");
    expect((await owner.call("getWorkOrderPdf", { id, revision: 3 })).status).toBe(404);

    const move = async (status) => (await owner.call("setWorkOrderStatus", { id, status })).status;
    const answers = [];
    for (const status of ["completed", "draft", "in_progress", "completed", "cancelled"])
      answers.push(await move(status));
    expect(answers).toEqual([409, 409, 200, 200, 409]);
    expect((await owner.call("updateWorkOrder", { id, urgency: "low" })).status).toBe(409);
  });
});

describe("the PDF", () => {
  test("is in the shop's language, keeps typed names, and says which characters it lacks", async () => {
    const typed = "Ñandú Ελένη Наталья <b>25 °C</b> 船";
    const { owner, id, order, token } = await issuedOrder(
      { contactName: "Åsa Nyström", symptom: typed, paper: "Letter" },
      { language: "de" },
    );
    const [page] = await readPdf(await pdfOf(owner, id));
    for (const text of [
      "Arbeitsauftrag",
      "Ñandú Ελένη Наталья <b>25 °C</b> [U+8239]",
      "Åsa Nyström",
      "SN123",
      "Seite 1 von",
      `/w/${token}`,
    ])
      expect(page.text).toContain(text);
    expect(page.width).toBe(612);
    expect(order.revisions[0].unprintable).toBe("船");
    expect((await owner.ok("getDraftSheet", { id })).html).toMatch(/ENTWURF[^]*&#60;b&#62;25/);
  });

  test("playbook words are translated until edited, and a cited manual page can be attached", async () => {
    const symptom = "Generator overheats, little water from the exhaust. The impeller is broken.";
    const { owner, id, order, vesselId } = await issuedOrder({ symptom }, { language: "de" });
    const pagesNow = async () => readPdf(await pdfOf(owner, id));
    expect(order.rootCause).toMatch(/^Seawater pump impeller/);
    expect((await pagesNow())[0].text).toContain("Impeller der Seewasserpumpe");

    const file = new File([await pdfOf(owner, id)], "guide.pdf");
    const guide = await owner.ok("createDocument", { vesselId, kind: "receipt", title: "Guide", file });
    await db().workOrder.update({
      where: { id },
      data: { citations: [1, 99].map((page) => ({ documentId: guide.id, page })) },
    });
    const rootCause = `${order.rootCause}, two vanes gone`;
    await owner.ok("updateWorkOrder", { id, rootCause, withManualPages: true });
    await owner.ok("issueWorkOrder", { id });
    const pages = await pagesNow();
    expect(pages[0].text).toContain(rootCause);
    expect(pages.at(-1).text).toContain("Guide, S. 1");
  });

  test("a long order keeps page one for quoting, loses nothing, and stays under 5 MB", async () => {
    const { owner, id, vesselId } = await issuedOrder();
    const photoKeys = [];
    for (let n = 0; n < 12; n++)
      photoKeys.push((await owner.ok("createPhoto", { vesselId, file: await grainyPhoto() })).key);
    const parts = [...Array(60).keys()].map((n) => ({
      partNo: `P-${n}-X`,
      desc: n ? "Gasket" : "W".repeat(400),
      qty: 1,
    }));
    const faultSummary = `${"It shakes at idle. ".repeat(400)}The end.`;
    await owner.ok("updateWorkOrder", { id, photoKeys, parts, faultSummary, rootCause: "Cracked mount" });
    await owner.ok("issueWorkOrder", { id });
    const bytes = await pdfOf(owner, id);
    const pages = await readPdf(bytes);
    expect(bytes.length).toBeLessThan(5_000_000);
    expect(bytes.toString("latin1").match(/\/Subtype \/Image/g)).toHaveLength(12);
    expect(pages[0].text).toMatch(/SN123.*It shakes.*Cracked mount/);
    const all = pages.map(({ text }) => text).join(" ");
    for (const text of [...parts.map(({ partNo }) => partNo), "The end."]) expect(all).toContain(text);
    for (const { right, width } of pages) expect(right).toBeLessThan(width - 35);
  });
});

describe("mail", () => {
  test("is sent once a mail server takes it, with typed text as text", async () => {
    const { owner, id, shop, vesselId, token, mailState } = await issuedOrder({ symptom: "<img src=x> leaks" });
    await owner.ok("updateVessel", { id: vesselId, name: "Fox\r\nBcc: spy@yard.test" });
    await owner.ok("updateWorkOrder", { id, location: "Berth 4" });
    await owner.ok("issueWorkOrder", { id });
    mailbox.refuseWith = 451;
    await owner.ok("sendWorkOrder", { id, via: "email" });
    await expect.poll(mailState).toMatchObject({ state: "queued", problem: "deferred" });
    expect((await owner.ok("getWorkOrder", { id })).status).toBe("issued");
    mailbox.refuseWith = undefined;
    await expect.poll(mailState).toMatchObject({ state: "sent" });
    expect(await owner.ok("getWorkOrder", { id })).toMatchObject({ status: "sent", sentRevision: 2 });

    const [mail] = mailbox.to(shop.email);
    expect(mail.subject).toContain("Fox Bcc: spy@yard.test");
    expect(mail.bcc).toBeUndefined();
    expect(mail.replyTo.value[0].address).toBe(owner.email);
    expect(mail.text).toContain(`https://ledger.example.test/w/${token}`);
    expect(mail.html).not.toContain("<img");
    expect(mail.attachments[0].content.equals(await pdfOf(owner, id))).toBe(true);

    await owner.ok("setWorkOrderStatus", { id, status: "cancelled" });
    await owner.ok("mailCancellation", { id });
    await expect.poll(() => mailbox.to(shop.email)[1]?.subject).toMatch(/^Cancelled/);
  });

  test("correcting the shop's address drops a mail that is still being retried", async () => {
    const { owner, id, shop, mailState } = await issuedOrder();
    mailbox.refuseWith = 451;
    onTestFinished(() => void (mailbox.refuseWith = undefined));
    await owner.ok("sendWorkOrder", { id, via: "email" });
    await expect.poll(mailState).toMatchObject({ state: "queued", problem: "deferred" });
    await owner.ok("updateShop", { id: shop.id, email: "office@yard.test" });
    expect(await mailState()).toBeNull();
  });

  test("correcting a new shop's language opens a revision, though the order went to another before", async () => {
    const { owner, id, workspaceId } = await issuedOrder();
    await owner.ok("sendWorkOrder", { id, via: "share" });
    const next = await owner.ok("createShop", { workspaceId, name: "Werft", language: "en" });
    await owner.ok("updateWorkOrder", { id, shopId: next.id });
    expect(await owner.ok("issueWorkOrder", { id })).toMatchObject({ status: "sent", revising: false });
    await owner.ok("updateShop", { id: next.id, language: "de" });
    expect((await owner.ok("getWorkOrder", { id })).revising).toBe(true);
  });

  test("a refusal is shown with its reason, and sending is limited", async () => {
    const { owner, id, mailState } = await issuedOrder();
    mailbox.refuseWith = 550;
    onTestFinished(() => void (mailbox.refuseWith = undefined));
    await owner.ok("sendWorkOrder", { id, via: "email" });
    await expect
      .poll(mailState)
      .toMatchObject({ state: "failed", problem: "refused", serverReply: "550 Mailbox unavailable" });
    expect((await owner.ok("getWorkOrder", { id })).status).toBe("issued");
    await db().rateCounter.updateMany({ where: { key: { startsWith: "order-mails" } }, data: { count: 30 } });
    expect((await owner.call("sendWorkOrder", { id, via: "email" })).status).toBe(429);
  });
});

describe("the shop's link", () => {
  const open = (token) => server.visitor().call("getShopPage", { token });

  test("the shop finishes the job, and a member puts it into the history", async () => {
    const { owner, id, item, token, vesselId } = await issuedOrder(
      { symptom: "<script>x</script>" },
      { language: "it" },
    );
    const task = await owner.ok("createTask", { equipmentId: item.id, title: "Impeller", intervalMonths: 12 });
    const page = await open(token);
    expect(page.bytes.toString()).not.toContain("<script");
    expect(page.headers.get("referrer-policy")).toBe("no-referrer");
    const { key } = await owner.ok("createPhoto", { vesselId, file: await grainyPhoto(400, 300) });
    expect((await server.visitor().call("getShopPhoto", { token, key })).status).toBe(404);
    expect((await owner.ok("getWorkOrder", { id })).status).toBe("issued");

    const report = (fields) => server.visitor().call("reportFromShop", { token, ...fields });
    expect((await report({ action: "started" })).bytes.toString()).toContain("Lavoro in corso");
    const finished = { action: "finished", note: "Girante nuova", cost: "1.250,50", currency: "eur" };
    const refused = await report({ ...finished, file: new File(["text"], "invoice.pdf") });
    expect([refused.status, refused.bytes.includes("Girante nuova")]).toEqual([415, true]);
    await report({ ...finished, file: await grainyPhoto(400, 300) });
    expect((await report(finished)).status).toBe(409);
    const { shopReport, ...order } = await owner.ok("getWorkOrder", { id });
    expect(order).toMatchObject({ status: "completed", recordState: "offered" });
    expect(order.events.at(-1)).toMatchObject({ by: "Yard", byShop: true, detail: "Girante nuova" });
    expect(shopReport).toMatchObject({ cost: "1250.50", currency: "EUR" });

    const record = {
      id,
      date: `${year}-01-01`,
      description: "Girante nuova",
      documentIds: [shopReport.invoiceId],
      taskIds: [task.id],
    };
    const saves = await Promise.all([1, 2].map(() => owner.call("saveOrderRecord", record)));
    expect(saves.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await owner.ok("listServiceRecords", { vesselId })).toMatchObject([
      { equipmentId: item.id, documentIds: [shopReport.invoiceId, expect.any(String)] },
    ]);
    expect((await owner.ok("getTask", { id: task.id })).lastDoneDate).toBe(record.date);

    travel(29 * DAY);
    expect((await open(token)).status).toBe(200);
    travel(2 * DAY);
    expect((await open(token)).status).toBe(410);
  });

  test.each([
    ["revoking it", ({ owner, id }) => owner.ok("revokeShopLink", { id })],
    [
      "changing the shop",
      ({ owner, id }) =>
        owner.ok("updateWorkOrder", { id, shopId: null }).then(() => owner.ok("issueWorkOrder", { id })),
    ],
    [
      "deleting the vessel",
      ({ owner, vessel }) => owner.ok("deleteVessel", { id: vessel.id, confirmName: vessel.name }),
    ],
    [
      "a deletion request",
      ({ workspaceId: id }) => db().workspace.update({ where: { id }, data: { purgeAt: new Date(Date.now() + DAY) } }),
    ],
  ])("%s ends it at once", async (_, end) => {
    const fleet = await issuedOrder();
    expect((await server.visitor().call("getShopPdf", { token: fleet.token })).status).toBe(200);
    await end(fleet);
    for (const route of ["getShopPage", "getShopPdf", "reportFromShop"])
      expect((await server.visitor().call(route, { token: fleet.token, action: "started" })).status).toBe(410);
  });
});

test("with no mail server and a local address, e-mail is refused and the PDF has no link", async () => {
  await server.restart({ SMTP_URL: "", PUBLIC_URL: "" });
  const { owner, id } = await issuedOrder();
  expect((await owner.call("sendWorkOrder", { id, via: "email" })).error.code).toBe("mail_off");
  expect((await readPdf(await pdfOf(owner, id)))[0].text).not.toContain("/w/");
});
