// A worker of its own, so that the decoder loads only for a photo that needs it.
import { transfer } from 'comlink';
import loadLibheif from 'libheif-js/libheif-wasm/libheif.js';
import wasmAddress from 'libheif-js/libheif-wasm/libheif.wasm';
import { offer } from '../workers.web';

/** What the package's types leave out. */
interface Libheif {
  HeifDecoder: new () => { decode(file: Uint8Array): HeifImage[] };
}

interface HeifImage {
  is_primary(): boolean;
  get_width(): number;
  get_height(): number;
  display(target: ImageData, done: (filled: ImageData | null) => void): void;
}

async function decode(source: Blob): Promise<ImageData> {
  // A new instance for each photo, since the memory of one never shrinks.
  const wasmBinary = await (await fetch(wasmAddress)).arrayBuffer();
  const { HeifDecoder } = (await loadLibheif({ wasmBinary })) as unknown as Libheif;
  const images = new HeifDecoder().decode(new Uint8Array(await source.arrayBuffer()));
  const image = images.find((candidate) => candidate.is_primary());
  const pixels =
    image &&
    (await new Promise<ImageData | null>((done) =>
      image.display(new ImageData(image.get_width(), image.get_height()), done),
    ));
  if (!pixels) throw new Error('The HEIC file holds no picture');
  return transfer(pixels, [pixels.data.buffer]);
}

export type HeicDecoder = typeof decode;

offer(decode);
