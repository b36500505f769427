import readerWasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

import { ServiceError } from '../../src/services/ServiceError';
import { CODE_FORMATS, type DecodedCode } from '../../src/types/codes';
import type { FileServices } from '../fakes/createFakeServices';
import type { FakeDevice } from '../fakes/device';

prepareZXingModule({ overrides: { locateFile: () => readerWasmUrl } });

function pickFile(accept: string): Promise<File | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept });
  return new Promise((resolve) => {
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

export async function pickImageUri(): Promise<string | null> {
  const file = await pickFile('image/*');
  return file && URL.createObjectURL(file);
}

function downloadBlob(blob: Blob, fileName: string): void {
  Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(blob),
    download: fileName,
  }).click();
}

async function loadImage(uri: string): Promise<HTMLImageElement> {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  return image;
}

function drawCenteredOnWhite(
  image: HTMLImageElement,
  scale: number,
  width: number,
  height: number,
): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (context === null) {
    throw new Error(`No 2d context for a canvas of ${width} × ${height} px`);
  }
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  const [imageWidth, imageHeight] = [image.width * scale, image.height * scale];
  context.drawImage(
    image,
    Math.round((width - imageWidth) / 2),
    Math.round((height - imageHeight) / 2),
    imageWidth,
    imageHeight,
  );
  return context;
}

async function decodeImage(imageUri: string): Promise<DecodedCode[]> {
  const image = await loadImage(imageUri).finally(() => URL.revokeObjectURL(imageUri));
  const [width, height] = [image.width + 64, image.height + 64];
  const pixels = drawCenteredOnWhite(image, 1, width, height).getImageData(0, 0, width, height);
  const results = await readBarcodes(pixels, { textMode: 'Plain' });
  return results.map(({ format, text, contentType }) => ({
    format:
      CODE_FORMATS.find((name) => format.toUpperCase().startsWith(name.replace('_', ''))) ??
      'UNKNOWN',
    rawValue: contentType === 'Binary' ? null : text,
    displayValue: null,
  }));
}

/** Like view-shot, captures the view at its size in physical pixels. */
async function captureView(view: unknown): Promise<Blob> {
  const element = view as HTMLElement;
  const svg = new XMLSerializer().serializeToString(element.querySelector('svg') as SVGElement);
  const image = await loadImage(`data:image/svg+xml,${encodeURIComponent(svg)}`);
  const sizePx = Math.round(element.getBoundingClientRect().width * devicePixelRatio);
  return drawCenteredOnWhite(image, devicePixelRatio, sizePx, sizePx).canvas.convertToBlob();
}

export function createBrowserFileServices(device: FakeDevice): Omit<FileServices, 'openDatabase'> {
  return {
    images: { pickImage: pickImageUri, decodeTemporaryImage: decodeImage },
    imageExport: {
      saveViewToGallery: async (view, fileName) => downloadBlob(await captureView(view), fileName),
      shareView: async (_, fileName) => device.showNotice(`Opened the share sheet for ${fileName}`),
    },
    documents: {
      async saveTextDocument({ fileName, mimeType, text }) {
        downloadBlob(new Blob([text], { type: mimeType }), fileName);
        return true;
      },
      async openTextDocument(maxByteCount) {
        const file = await pickFile('');
        if (file !== null && file.size > maxByteCount) {
          throw new ServiceError(
            'fileTooLarge',
            `File size must be at most ${maxByteCount} bytes, received ${file.size}`,
          );
        }
        return file && file.text();
      },
    },
  };
}
