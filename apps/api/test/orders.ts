import { randomBytes } from "node:crypto";
import sharp from "sharp";
import { pageWords } from "../src/lib/pdf/page-words";
import { withPage, withPdf } from "../src/lib/pdf/pdfium";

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

/** Each page's width, text and rightmost ink, as PDFium reads them. */
export const readPdf = (bytes) =>
  withPdf(bytes, (pdf) =>
    Array.from({ length: pdf.pageCount }, (_, index) => {
      const { words, box } = withPage(pdf, index + 1, (page) => pageWords(pdf, page));
      const right = Math.max(...words.map((word) => word.right));
      return { text: words.map(({ text }) => text).join(" "), width: box.right - box.left, right };
    }),
  );
