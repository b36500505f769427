import { readFileSync } from 'node:fs';

import { toBuffer, toDataURL } from 'qrcode';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

prepareZXingModule({
  overrides: { wasmBinary: readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm')) },
});

export async function createQrFile(rawValue, options = {}) {
  return { name: 'code.png', mimeType: 'image/png', buffer: await toBuffer(rawValue, options) };
}

/** Returns one image with a code for each of `rawValues`, side by side. */
export async function createMultiCodeFile(rawValues) {
  const uris = await Promise.all(rawValues.map((rawValue) => toDataURL(rawValue, { width: 300 })));
  const images = uris.map(
    (uri, index) => `<image x="${index * 300}" width="300" height="300" href="${uri}"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="300">${images.join('')}</svg>`;
  return { name: 'codes.svg', mimeType: 'image/svg+xml', buffer: Buffer.from(svg) };
}

/** Decodes a PNG file with ZXing, which shares no code with the app's encoder. */
export async function decodePng(filePath) {
  const bytes = readFileSync(filePath);
  const [code] = await readBarcodes(bytes, { formats: ['QRCode'], textMode: 'Plain' });
  return { width: bytes.readUInt32BE(16), height: bytes.readUInt32BE(20), code };
}
