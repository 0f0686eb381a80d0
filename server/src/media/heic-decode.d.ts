declare module 'heic-decode' {
  interface Image {
    decode(): Promise<{ width: number; height: number; data: Uint8ClampedArray<ArrayBuffer> }>;
  }
  const decode: { all(source: { buffer: Uint8Array }): Promise<Image[]> };
  export = decode;
}
