import startLibheif from 'libheif-js/libheif-wasm/libheif-bundle.js';

// Import this file only through `import()`. scripts/build-web.mts knows its chunk by this name.

export async function decodeHeic(bytes: Uint8Array): Promise<ImageData> {
  // WebAssembly never gives memory back, so each photo gets an instance that can be dropped.
  const images = new (startLibheif().HeifDecoder)().decode(bytes);
  const image = images.find((each) => each.is_primary()) ?? images[0];
  const pixels = await new Promise<ImageData | null>((resolve) =>
    image
      ? image.display(new ImageData(image.get_width(), image.get_height()), resolve)
      : resolve(null),
  );
  if (!pixels) throw new Error('The HEIC file cannot be decoded.');
  return pixels;
}
