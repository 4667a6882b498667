export { requireDocumentsAboard } from "./document.service";
export { loadPhotos, PRINT_EDGE, requirePhotosAboard, type LoadedPhoto } from "./photo.service";
export { storeDocument, type NewDocument } from "./store-document";
export { presentDocument } from "./synced-rows";
