// Both are written by scripts/lib/viewer-step.mjs.
declare module "*/generated/viewer.html" {
  const asset: number;
  export default asset;
}

declare module "*/generated/viewer-address" {
  const address: string;
  export default address;
}
