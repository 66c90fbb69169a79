declare module '*.ttf' {
  const assetId: number;
  export default assetId;
}
