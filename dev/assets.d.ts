/** Metro bundles a media file as a module that expo-asset resolves. */
declare module "*.jpg" {
  const assetModule: number;
  export default assetModule;
}

declare module "*.mp4" {
  const assetModule: number;
  export default assetModule;
}
