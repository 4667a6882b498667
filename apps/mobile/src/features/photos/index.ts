export { AddPhotoButtons, PhotoStrip } from "./components/photo-strip";
export { usePhotoUploads, type PhotoUploads } from "./hooks/use-photo-uploads";
