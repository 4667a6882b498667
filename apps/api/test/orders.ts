import { randomBytes } from "node:crypto";
import { getDocument } from "pdfjs-dist/legacy/build/pdf.mjs";
import sharp from "sharp";

/** A JPEG with grain, so that it weighs what a phone's photo does. */
export async function grainyPhoto(width = 1600, height = 1200) {
  const raw = { width: width / 4, height: height / 4, channels: 3 };
  const pixels = randomBytes(raw.width * raw.height * 3);
  const bytes = await sharp(pixels, { raw }).resize(width, height).jpeg().toBuffer();
  return new File([bytes], "photo.jpg", { type: "image/jpeg" });
}

export async function draftOrder(owner, vesselId, { symptom = "Stops after ten minutes", faultCode, ...fields } = {}) {
  const session = await owner.ok("createSession", { vesselId, equipmentId: fields.equipmentId, symptom, faultCode });
  return owner.ok("createWorkOrder", { sessionId: session.id, ...fields });
}

/** Each page's size and text, as a reader other than the one that wrote it sees them. */
export async function readPdf(bytes) {
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const { items } = await page.getTextContent();
    const text = items.map(({ str, hasEOL }) => str + (hasEOL ? " " : "")).join("");
    const right = Math.max(...items.map(({ transform, width }) => transform[4] + width));
    pages.push({ text: text.replace(/\s+/g, " "), width: page.view[2], right });
  }
  return pages;
}
