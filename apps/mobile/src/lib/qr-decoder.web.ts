/** Left alone, expo-camera's decoder would fetch its WebAssembly from a CDN. The build puts a copy beside the app. */
export async function prepareQrDecoder(): Promise<void> {
  const { prepareZXingModule } = await import("barcode-detector");
  prepareZXingModule({ overrides: { locateFile: (name: string) => `/app/${name}` } });
}
