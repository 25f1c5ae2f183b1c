import { Camera, CameraView, type BarcodeScanningResult, type BarcodeType } from 'expo-camera';
import { File } from 'expo-file-system';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Scanner, ScannerViewProps, ScanTarget } from '../scanner.types';

const BARCODE_TYPES: Record<ScanTarget, BarcodeType[]> = {
  // A plan is always a DataMatrix; the other types are read to tell the user that they are no plan.
  plan: ['datamatrix', 'qr', 'code39', 'ean13'],
  package: ['datamatrix', 'code39', 'ean13'],
};

/**
 * On Android, `data` decodes a plan's Latin-1 text but may drop the group separators of a package
 * code, `raw` does the opposite, and a missing value arrives as "null". iOS has only `data`.
 */
function listPayloads({ data, raw }: BarcodeScanningResult, target: ScanTarget): string[] {
  const payloads = target === 'plan' ? [data, raw] : [raw, data];
  return payloads.filter((payload): payload is string => Boolean(payload) && payload !== 'null');
}

async function recognizePhotoText(camera: CameraView): Promise<string[]> {
  // The package requires its native module on import, which Expo Go does not have.
  const { extractTextFromImage } =
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    require('expo-text-extractor') as typeof import('expo-text-extractor');
  const { uri } = await camera.takePictureAsync({ shutterSound: false });
  try {
    // Android returns blocks of several lines, iOS single lines.
    return (await extractTextFromImage(uri)).flatMap((block) => block.split('\n'));
  } finally {
    new File(uri).delete();
  }
}

function PhoneScannerView({
  target,
  isTorchOn,
  onScan,
  onError,
  ref,
}: ScannerViewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    recognizeText: async () => (cameraRef.current ? recognizePhotoText(cameraRef.current) : []),
  }));
  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: BARCODE_TYPES[target] }}
      onBarcodeScanned={(result) => onScan(listPayloads(result, target))}
      onMountError={onError}
    />
  );
}

export const phoneScanner: Scanner = {
  ScannerView: PhoneScannerView,
  hasCameraPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  requestCameraPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
};
