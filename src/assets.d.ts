// Metro resolves an imported image or sound to the id of the bundled asset.

declare module '*.png' {
  const assetId: number;
  export default assetId;
}

declare module '*.wav' {
  const assetId: number;
  export default assetId;
}
