declare module '*.wasm' {
  /** A reference to the bundled file, for expo-asset. */
  const asset: number;
  export default asset;
}
