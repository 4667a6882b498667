export { AttachedDocuments, AttachmentPicker } from "./components/attachments";
export { EquipmentDocuments } from "./components/equipment-documents";
export { PdfView } from "./components/pdf-view";
