// Metro turns an imported asset into its number in the asset registry.
declare module '*.ttf' {
  const assetId: number;
  export default assetId;
}

declare module '*.webp' {
  const assetId: number;
  export default assetId;
}
