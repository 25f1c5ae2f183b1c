import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { createRef } from 'react';

import { phoneScanner } from './scanner';

const PHOTO_URI = 'file:///cache/Camera/photo.jpg';
const mockExtractText = jest.fn();
const mockDeleteFile = jest.fn();
let mockIsExtractorLoaded = false;

jest.mock('expo-text-extractor', () => {
  mockIsExtractorLoaded = true;
  return { extractTextFromImage: mockExtractText };
});
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ delete: () => mockDeleteFile(uri) })),
}));

const wasExtractorLoadedOnImport = mockIsExtractorLoaded;

function renderScanner(props = {}) {
  const allProps = {
    target: 'package',
    isTorchOn: false,
    onScan: jest.fn(),
    onError: jest.fn(),
    ref: createRef(),
    ...props,
  };
  render(<phoneScanner.ScannerView {...allProps} />);
  return { ...allProps, camera: screen.UNSAFE_getByType(CameraView) };
}

beforeEach(() => {
  mockDeleteFile.mockClear();
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue({ uri: PHOTO_URI });
});

test('does not load the text extractor on import', () => {
  expect(wasExtractorLoadedOnImport).toBe(false);
});

test('enables the symbologies of packages', () => {
  expect(renderScanner().camera.props.barcodeScannerSettings.barcodeTypes).toEqual([
    'datamatrix',
    'code39',
    'ean13',
  ]);
});

test('passes the torch state to the camera', () => {
  expect(renderScanner({ isTorchOn: true }).camera.props.enableTorch).toBe(true);
});

test.each([
  ['plan', { data: 'data', raw: 'raw' }, ['data', 'raw']],
  ['package', { data: 'data', raw: 'raw' }, ['raw', 'data']],
  ['package', { data: 'data' }, ['data']],
  ['plan', { data: 'null', raw: 'raw' }, ['raw']],
])('for a %s, reports %j as %j', (target, result, expectedPayloads) => {
  const { camera, onScan } = renderScanner({ target });

  fireEvent(camera, 'barcodeScanned', result);

  expect(onScan).toHaveBeenCalledWith(expectedPayloads);
});

test('reports a camera that fails to start', () => {
  const { camera, onError } = renderScanner();

  fireEvent(camera, 'mountError', { message: 'Camera is in use' });

  expect(onError).toHaveBeenCalled();
});

test('splits recognized blocks into lines', async () => {
  mockExtractText.mockResolvedValue(['Ramipril\n5 mg', 'Tabletten']);

  expect(await renderScanner().ref.current.recognizeText()).toEqual([
    'Ramipril',
    '5 mg',
    'Tabletten',
  ]);
});

test('deletes the photo when recognition fails', async () => {
  mockExtractText.mockRejectedValue(new Error('No model'));

  await expect(renderScanner().ref.current.recognizeText()).rejects.toThrow('No model');

  expect(mockDeleteFile).toHaveBeenCalledWith(PHOTO_URI);
});

test.each([true, false])('reports the permission granted=%s', async (granted) => {
  jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockResolvedValue({ granted });

  expect(await phoneScanner.requestCameraPermission()).toBe(granted);
});
