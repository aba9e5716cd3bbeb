import { prepareZXingModule } from 'barcode-detector';

/** Left to itself the decoder is fetched from a CDN, and nothing would scan without coverage. */
export function prepareDecoder(): void {
  prepareZXingModule({ overrides: { locateFile: () => '/zxing_reader.wasm' } });
}
