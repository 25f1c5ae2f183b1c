import type { ComponentType, Ref } from 'react';

export type ScanTarget = 'plan' | 'package';

export interface ScannerViewHandle {
  /** Returns the text lines in the current picture. Runs on the device, and keeps no photo. */
  recognizeText(): Promise<string[]>;
}

export interface ScannerViewProps {
  target: ScanTarget;
  isTorchOn: boolean;
  /** Called for every frame with a code. `payloads` are its decodings, the most reliable first. */
  onScan: (payloads: string[]) => void;
  /** The camera could not start. */
  onError: () => void;
  ref?: Ref<ScannerViewHandle>;
}

export interface Scanner {
  /** Fills its parent. Needs the camera permission. */
  ScannerView: ComponentType<ScannerViewProps>;
  hasCameraPermission(): Promise<boolean>;
  /** Shows the system's prompt where it still can. Resolves with whether access is granted. */
  requestCameraPermission(): Promise<boolean>;
}
