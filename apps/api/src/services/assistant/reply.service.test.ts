import { randomUUID } from "node:crypto";
import { beforeAll, describe, expect, it, vi } from "vitest";
import { readFindings } from ".";
import { eventsIn, openChat } from "../../../test/chat";
import { asFile, MANUAL_PAGES, manualPdf, pictureOf } from "../../../test/manual-fixture";
import { travel, useServer } from "../../../test/server";
import { DAY } from "../../lib/clock";
import { db } from "../../lib/database";

const server = useServer();

async function generatorAboard() {
  const aboard = await server.newOwner();
  const { id: equipmentId } = await aboard.owner.addEquipment(aboard.vessel, { maker: "Tidewell", model: "TG-12" });
  const chat = (symptom, fields = {}, language = "en", user = aboard.owner) =>
    openChat(user, { vesselId: aboard.vesselId, equipmentId, symptom, ...fields }, language);
  return { ...aboard, equipmentId, chat };
}

async function upload({ owner, vesselId }, equipmentIds) {
  const { id } = await owner.ok("createDocument", {
    vesselId,
    kind: "manual",
    equipmentIds,
    file: asFile(await manualPdf()),
  });
  await vi.waitUntil(async () => (await owner.ok("getDocument", { id })).indexStatus === "ready", 30_000);
  return id;
}

describe("the stream", () => {
  it("gives the safety line, a no-manual note and numbered steps, and stores the deltas joined", async () => {
    const { chat, owner } = await generatorAboard();
    const { say, session } = await chat("It is acting up", { faultCode: "E-42" });
    const reply = await say();
    const deltas = reply.events.slice(0, -1).map(({ data }) => data.text);
    expect(deltas[0]).toMatch(/isolate power or fuel.*Lethal AC/);
    expect(deltas.join("")).toBe(reply.text);
    expect(reply.text).toMatch(/No manual is linked[^]*\n1\. .*\n2\. /);
    expect(reply).toMatchObject({ grounding: "no_manual", citations: [], engine: "built_in" });
    const stored = await owner.ok("listMessages", { sessionId: session.id });
    expect(stored.map(({ role }) => role)).toEqual(["user", "assistant"]);
  });

  it("makes no duplicate of a message sent again, by id or by key, even at once", async () => {
    const { chat, owner } = await generatorAboard();
    const { say, session } = await chat("It overheats");
    const id = randomUUID();
    const replies = [...(await Promise.all([say({ id }), say({ id })])), await say({ id })];
    const key = { "idempotency-key": randomUUID() };
    const keyed = [await say("no", key), await say("no", key)];
    expect(new Set(replies.map((reply) => reply.id)).size).toBe(1);
    expect(keyed[1].id).toBe(keyed[0].id);
    expect(await owner.ok("listMessages", { sessionId: session.id })).toHaveLength(4);
    expect((await owner.ok("getMessageAllowance")).remaining).toBe(58);
  });

  it("refuses the 61st message, also when sent at once, but never an emergency", async () => {
    const { chat } = await generatorAboard();
    const { send, say, session } = await chat("It overheats");
    const sent = await Promise.all(Array.from({ length: 62 }, () => send({ text: "can't tell" })));
    const refused = sent.filter(({ status }) => status === 429);
    expect(refused).toHaveLength(2);
    expect(Number(refused[0].headers.get("retry-after"))).toBeGreaterThan(0);
    expect(sent.filter(({ bytes }) => eventsIn(bytes).at(-1)?.event === "done")).toHaveLength(60);
    expect(await db().chatMessage.count({ where: { sessionId: session.id } })).toBe(120);
    expect((await say("There is a fire in the engine room")).blocks[0]).toMatchObject({ emergency: "fire" });
    travel(DAY);
    expect((await send({})).status).toBe(200);
  });

  it("lets an emergency interrupt, and goes on when told that it is none", async () => {
    const { say } = await (await generatorAboard()).chat("Rauch im Maschinenraum, der Generator überhitzt", {}, "de");
    const alarm = await say();
    expect(alarm.blocks.map(({ kind }) => kind)).toEqual(["emergency", "safety"]);
    const next = await say({ text: "Kein Notfall", notEmergency: true });
    expect(next.all("emergency")).toEqual([]);
    expect(next.steps[0].id).not.toMatch(/^general/);
  });

  it("keeps chats and photos to their vessel, and takes photos after the text", async () => {
    const [ours, theirs] = [await generatorAboard(), await generatorAboard()];
    const file = new File([await pictureOf(await manualPdf())], "photo.jpg");
    const [own, foreign] = await Promise.all(
      [ours, theirs].map(({ owner, vesselId }) => owner.ok("createPhoto", { vesselId, file })),
    );
    const { send, say, session } = await ours.chat("It overheats");
    const sessionId = session.id;
    expect((await send({ photoKeys: [foreign.key] })).status).toBe(404);
    expect((await theirs.owner.call("sendMessage", { sessionId, text: "hello" })).status).toBe(404);
    expect((await theirs.owner.call("listMessages", { sessionId })).status).toBe(404);
    const { replyTo: id } = await say();
    const attach = (photoKeys) => ours.owner.call("attachMessagePhotos", { sessionId, id, photoKeys });
    expect((await attach([foreign.key])).status).toBe(404);
    await attach([own.key]);
    expect((await attach([own.key])).data.photoKeys).toEqual([own.key]);
  });
});

describe("with a manual", () => {
  let aboard, documentId;
  beforeAll(async () => {
    aboard = await generatorAboard();
    documentId = await upload(aboard, [aboard.equipmentId]);
  });

  it("quotes a code's meaning and walks its checks to a part with its number", async () => {
    const { say, tap, session } = await aboard.chat("It stopped", { faultCode: "e42" });
    const first = await say();
    expect(first.text).toContain("Loss of seawater flow");
    expect(first).toMatchObject({ grounding: "manual", citations: [{ documentId, page: MANUAL_PAGES.faultCodes }] });
    expect((await tap(first, "no", "yes")).outcome.certainty).toBe("suspected");
    await say({ text: "Fixed", choice: "cured" });
    const findings = await readFindings(session.id, "en");
    expect(findings).toMatchObject({ certainty: "confirmed", checks: [{ answer: "no" }, { answer: "yes" }] });
    expect(findings.parts).toMatchObject([{ partNo: "TW-4471-02", source: { page: MANUAL_PAGES.parts } }]);
  });

  it.each([
    ["How much oil does it take?", "en", "4.7 litres"],
    ["¿Cuánto pesa?", "es", "265 kg"],
    ["torque for the impeller cover screws", "en", "4 Nm"],
    ["Teilenummer für den Ölfilter?", "de", "TW-1180-15"],
    ["black smoke under load", "en", "Air filter clogged"],
  ])("answers %s", async (question, language, answer) => {
    const reply = await (await aboard.chat(question, {}, language)).say();
    expect(reply.text).toContain(answer);
    expect(reply.grounding).toBe("manual");
  });

  it.each([["part number of the drive belt"], ["cylinder head bolt torque"], ["It shows E-77"]])(
    "admits that it does not hold %s",
    async (question) => {
      const { say, session } = await aboard.chat(question);
      expect(await say()).toMatchObject({ grounding: "not_in_manual", citations: [] });
      expect((await readFindings(session.id, "en")).parts.filter(({ partNo }) => partNo)).toEqual([]);
    },
  );

  it("answers a question mid-chat and then takes up the same checks", async () => {
    const { say } = await aboard.chat("It stopped", { faultCode: "E-42" });
    await say();
    expect((await say("What is the coolant capacity?")).text).toContain("6.2 litres");
    expect((await say("2 yes")).outcome.text).toContain("impeller");
  });

  it("never borrows another item's code, and asks which item shows one", async () => {
    const { id: equipmentId } = await aboard.owner.addEquipment(aboard.vessel, {
      category: "watermaker",
      maker: "Brine",
    });
    expect((await (await aboard.chat("It stopped", { equipmentId, faultCode: "E-42" })).say()).text).not.toContain(
      "Loss of seawater",
    );
    const { say } = await aboard.chat("Something beeps", { equipmentId: null, faultCode: "E-42" });
    const asked = await say();
    expect(asked.text).not.toContain("Loss of seawater");
    const { id, label } = asked.all("question")[0].options.find((option) => option.label.includes("Tidewell"));
    expect((await say({ text: label, choice: id })).text).toContain("Loss of seawater");
  });

  it("offers an unlinked manual, and says when a linked one is not read yet", async () => {
    const other = await generatorAboard();
    const id = await upload(other, []);
    expect((await (await other.chat("It overheats")).say()).all("offer")[0].manuals).toMatchObject([
      { documentId: id },
    ]);
    await db().document.update({ where: { id }, data: { equipmentIds: [other.equipmentId], indexStatus: "pending" } });
    expect((await (await other.chat("part number of the drive belt")).say()).grounding).toBe("manual_unreadable");
  });
});

describe("from the ledger and the playbooks", () => {
  it("never repeats a check, and ends by asking for a specialist", async () => {
    const { say, session } = await (await generatorAboard()).chat("Non esce acqua dallo scarico", {}, "it");
    const asked = [];
    let reply = await say();
    for (; !reply.outcome; reply = await say("tutto ok")) {
      asked.push(...reply.steps.map(({ id }) => id));
      expect(new Set(asked).size).toBe(asked.length);
    }
    expect(reply.outcome).toMatchObject({ certainty: "not_found", needsSpecialist: true });
    const { checks } = await readFindings(session.id, "en");
    expect(checks.map(({ id }) => id)).toEqual(asked);
    expect(checks[0].check.text).toMatch(/seacock/i);
  });

  it("suspects an overdue task and an earlier repair, and records the repair once", async () => {
    const { chat, owner, equipmentId, vesselId } = await generatorAboard();
    const task = { equipmentId, intervalMonths: 12, lastDoneDate: "2020-01-01" };
    await owner.ok("createTask", { ...task, title: "Replace impeller", partNumbers: ["GM-10020"] });
    await owner.ok("createTask", { ...task, title: "Polish the nameplate" });
    const first = await chat("No water from the exhaust");
    const reply = await first.say();
    expect(reply.steps[0].source).toMatchObject({ kind: "task", title: "Replace impeller" });
    expect(reply.text).not.toContain("nameplate");
    expect((await first.tap(reply, "yes")).outcome.parts).toMatchObject([{ partNo: "GM-10020" }]);

    const resolve = {
      id: first.session.id,
      status: "resolved",
      resolution: "Weed in the intake",
      serviceDate: "2026-05-01",
    };
    await owner.ok("updateSession", resolve);
    await owner.ok("updateSession", resolve);
    expect(await owner.ok("listServiceRecords", { vesselId })).toHaveLength(1);
    expect((await first.send({})).status).toBe(409);
    expect((await (await chat("The exhaust is dry")).say()).steps[0].text).toContain("Weed in the intake");
  });

  it("takes a stated finding as confirmed, with no message sent, and keeps a typed part number", async () => {
    const { session } = await (
      await generatorAboard()
    ).chat("No water from the exhaust. The impeller is shredded, need impeller 09-1027B");
    const findings = await readFindings(session.id, "fr");
    expect(findings.certainty).toBe("confirmed");
    expect(findings.parts[0]).toMatchObject({ partNo: "09-1027B", source: { kind: "user" } });
  });

  it("prefers the ledger's meaning of a code, and gives its capacities", async () => {
    const { chat, owner, equipmentId } = await generatorAboard();
    await owner.ok("createFaultCode", { equipmentId, code: "E-42", meaning: "No water from the exhaust" });
    await owner.ok("updateEquipment", {
      id: equipmentId,
      fluidCapacities: [
        { fluid: "Oil", litres: 5.5 },
        { fluid: "Coolant", litres: 9 },
      ],
    });
    const { say } = await chat("It stopped", { faultCode: "e 42" });
    expect((await say()).all("quote")).toMatchObject([
      { text: "No water from the exhaust", source: { kind: "ledger" } },
    ]);
    expect((await say("How much oil does it take?")).all("quote")).toMatchObject([{ text: "5.5 L" }]);
  });
});
