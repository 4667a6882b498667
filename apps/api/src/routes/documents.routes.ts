import type { documentRoutes } from "@ledger/shared";
import { withUpload } from "../middlewares/upload";
import {
  createDocument,
  deleteDocument,
  getDocument,
  getDocumentFile,
  listDocuments,
  updateDocument,
} from "../services/vault/document.service";
import { copyDocument, suggestDocumentLinks } from "../services/vault/linking.service";
import { getDocumentThumbnail } from "../services/vault/thumbnail.service";
import { THUMBNAIL_EDGE } from "../services/vault/images";
import { createPhoto, loadPhoto, requirePhoto } from "../services/vault/photo.service";
import type { Handlers } from "./bind";
import { sendFile } from "./send-file";

const JPEG = "image/jpeg";

export const documentHandlers: Handlers<typeof documentRoutes> = {
  deleteDocument,
  getDocument,
  listDocuments,
  updateDocument,
  copyDocument,
  suggestDocumentLinks,
  getDocumentThumbnail: async (caller, input, { response }) =>
    void response.type(JPEG).send(await getDocumentThumbnail(caller, input)),
  createDocument: (caller, accept, exchange) =>
    withUpload(exchange, ({ fields, file, fileHash }) => createDocument(caller, accept(fields, fileHash), file)),
  getDocumentFile: async (caller, input, exchange) => sendFile(exchange, await getDocumentFile(caller, input)),
  createPhoto: (caller, accept, exchange) =>
    withUpload(exchange, ({ fields, file, fileHash }) => createPhoto(caller, accept(fields, fileHash), file)),
  async getPhoto(caller, { key, size }, exchange) {
    const photo = await requirePhoto(caller, key);
    if (size === "small") return void exchange.response.type(JPEG).send((await loadPhoto(photo, THUMBNAIL_EDGE)).bytes);
    const fileKey = size === "print" ? photo.printKey : photo.fileKey;
    await sendFile(exchange, { fileKey, mimeType: JPEG, name: `${key}.jpg` });
  },
};
