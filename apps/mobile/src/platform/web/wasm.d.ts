declare module '*.wasm' {
  /** On the web, Metro turns an asset that is not an image into its address. */
  const url: string;
  export default url;
}
