/**
 * Metro resolves the encoder's `@canvas/image-data` dependency to its browser build, which reads the global
 * `ImageData` as it loads. Hermes has no such global, so import this module before the encoder.
 */

const BYTES_PER_PIXEL = 4;

/** Implements the one constructor signature that the encoder calls. */
class BlankImageData {
  readonly data: Uint8ClampedArray;

  constructor(
    readonly width: number,
    readonly height: number,
  ) {
    this.data = new Uint8ClampedArray(width * height * BYTES_PER_PIXEL);
  }
}

if (!('ImageData' in globalThis)) Object.assign(globalThis, { ImageData: BlankImageData });
