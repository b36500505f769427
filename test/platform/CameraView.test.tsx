import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef, useImperativeHandle } from 'react';
import { Dimensions } from 'react-native';
import { Camera, VisionCamera } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

import { CameraView } from '../../src/platform/camera/CameraView';
import { MAX_CONSECUTIVE_ERROR_COUNT } from '../../src/platform/camera/useScannerOutput';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(),
  VisionCamera: { createDeviceFactory: jest.fn() },
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

const backCamera = { position: 'back', hasTorch: true, maxZoom: 8 };
const frontCamera = { position: 'front', hasTorch: false, maxZoom: 1 };
const controller = {
  zoom: 2.5,
  minZoom: 1,
  maxZoom: 8,
  setZoom: jest.fn(),
  setTorchMode: jest.fn(),
};
const output = { currentResolution: { width: 1280, height: 720 } };
const boundingBox = { left: 260, right: 460, top: 260, bottom: 380 };

function setDevices(cameraDevices) {
  jest.mocked(VisionCamera.createDeviceFactory).mockResolvedValue({
    cameraDevices,
    getDefaultCamera: (position) => cameraDevices.find((device) => device.position === position),
  });
}

async function renderCamera(props = {}) {
  const callbacks = {
    onStart: jest.fn(),
    onFrame: jest.fn(),
    onZoomChange: jest.fn(),
    onFailure: jest.fn(),
  };
  render(<CameraView isActive isTorchOn={false} {...callbacks} {...props} />);
  await act(() => Promise.resolve());
  return callbacks;
}

const getCameraProps = () => jest.mocked(Camera).mock.lastCall[0];
const getScannerOptions = () => jest.mocked(useBarcodeScannerOutput).mock.lastCall[0];
const startCamera = () => act(async () => getCameraProps().onStarted());

function failFrames(frameCount) {
  for (let index = 0; index < frameCount; index++) {
    getScannerOptions().onError(new Error('Image is already closed'));
  }
}

function touchPreview(pointerCount) {
  fireEvent(screen.root, 'touchStart', { nativeEvent: { touches: Array(pointerCount).fill({}) } });
  fireEvent(screen.root, 'touchEnd');
}

beforeEach(() => {
  jest.clearAllMocks();
  setDevices([frontCamera, backCamera]);
  jest.mocked(useBarcodeScannerOutput).mockReturnValue(output);
  jest.mocked(Camera).mockImplementation(function MockCamera({ ref }) {
    useImperativeHandle(ref, () => ({ controller }));
    return null;
  });
});

describe('device selection', () => {
  it('connects the back camera to the scanner output', async () => {
    await renderCamera();

    expect(getCameraProps()).toMatchObject({
      device: backCamera,
      outputs: [output],
      isActive: true,
    });
  });

  it('uses another camera when there is no back camera', async () => {
    setDevices([frontCamera]);

    await renderCamera();

    expect(getCameraProps().device).toBe(frontCamera);
  });

  it('reports noCamera when there is no camera', async () => {
    setDevices([]);

    const { onFailure } = await renderCamera();

    expect(onFailure.mock.calls).toEqual([['noCamera']]);
  });

  it('reports cameraFailed when the cameras cannot be listed', async () => {
    jest.mocked(VisionCamera.createDeviceFactory).mockRejectedValue(new Error('CameraX failed'));

    const { onFailure } = await renderCamera();

    expect(onFailure.mock.calls).toEqual([['cameraFailed']]);
  });
});

describe('session', () => {
  it('reports the capabilities when the camera starts', async () => {
    const { onStart } = await renderCamera();

    await startCamera();

    expect(onStart).toHaveBeenCalledWith({ hasTorch: true, maxZoomFactor: 8 });
  });

  it('reports a session error as cameraFailed', async () => {
    const { onFailure } = await renderCamera();

    getCameraProps().onError(new Error('Camera is disabled'));

    expect(onFailure).toHaveBeenCalledWith('cameraFailed');
  });
});

describe('frames', () => {
  it.each([
    ['portrait', { width: 412, height: 892 }, { centerX: 360 / 720, centerY: 320 / 1280 }],
    ['landscape', { width: 892, height: 412 }, { centerX: 360 / 1280, centerY: 320 / 720 }],
  ])('normalizes the center on a %s screen', async (_orientation, screenSize, expected) => {
    const { onFrame } = await renderCamera();
    jest.spyOn(Dimensions, 'get').mockReturnValueOnce(screenSize);

    getScannerOptions().onBarcodeScanned([{ format: 'qr-code', boundingBox }]);

    expect(onFrame).toHaveBeenCalledWith([expect.objectContaining(expected)]);
  });

  it.each([
    [
      { format: 'ean-13', rawValue: ' 1', displayValue: '1' },
      { format: 'EAN_13', rawValue: ' 1', displayValue: '1' },
    ],
    [{ format: 'pdf-417' }, { format: 'PDF_417', rawValue: null, displayValue: null }],
  ])('maps the barcode %j', async (barcode, expected) => {
    const { onFrame } = await renderCamera();

    getScannerOptions().onBarcodeScanned([{ ...barcode, boundingBox }]);

    expect(onFrame).toHaveBeenCalledWith([expect.objectContaining(expected)]);
  });

  it('reports a frame without codes', async () => {
    const { onFrame } = await renderCamera();

    getScannerOptions().onBarcodeScanned([]);

    expect(onFrame).toHaveBeenCalledWith([]);
  });

  it('drops a frame that arrives while inactive', async () => {
    const { onFrame } = await renderCamera({ isActive: false });

    getScannerOptions().onBarcodeScanned([{ format: 'qr-code', boundingBox }]);

    expect(onFrame).not.toHaveBeenCalled();
  });

  it('reports a series of decoder errors once', async () => {
    const { onFailure } = await renderCamera();

    failFrames(MAX_CONSECUTIVE_ERROR_COUNT + 1);

    expect(onFailure.mock.calls).toEqual([['cameraFailed']]);
  });

  it('restarts the error count after a decoded frame', async () => {
    const { onFailure } = await renderCamera();

    failFrames(MAX_CONSECUTIVE_ERROR_COUNT - 1);
    getScannerOptions().onBarcodeScanned([]);
    failFrames(1);

    expect(onFailure).not.toHaveBeenCalled();
  });
});

describe('torch', () => {
  it('is not set before the camera starts', async () => {
    await renderCamera({ isTorchOn: true });

    expect(controller.setTorchMode).not.toHaveBeenCalled();
  });

  it('is set each time the camera starts', async () => {
    await renderCamera({ isTorchOn: true });

    await startCamera();
    act(() => getCameraProps().onStopped());
    await startCamera();

    expect(controller.setTorchMode.mock.calls).toEqual([['on'], ['on']]);
  });

  it('is not set on a camera without one', async () => {
    setDevices([frontCamera]);
    await renderCamera();

    await startCamera();

    expect(controller.setTorchMode).not.toHaveBeenCalled();
  });
});

describe('zoom', () => {
  it.each([
    [2, 2],
    [0.5, 1],
    [20, 8],
  ])('sets the factor %p as %p', async (zoomFactor, expected) => {
    const ref = createRef();
    await renderCamera({ ref });

    ref.current.setZoomFactor(zoomFactor);

    expect(controller.setZoom).toHaveBeenCalledWith(expected);
  });

  it('reports the factor after a pinch', async () => {
    const { onZoomChange } = await renderCamera();

    touchPreview(2);

    expect(onZoomChange).toHaveBeenCalledWith(2.5);
  });

  it('reports nothing after a tap', async () => {
    const { onZoomChange } = await renderCamera();

    touchPreview(1);

    expect(onZoomChange).not.toHaveBeenCalled();
  });
});
