import { useImperativeHandle, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text, TextInput, View } from 'react-native';

import type { Scanner, ScannerViewProps } from '@/lib/device';

import { SAMPLE_CODES } from '../sample-codes';

/** Set to `denied` in local storage to preview the state without the permission. */
const PERMISSION_KEY = 'dev.cameraPermission';

/** The text field stands for what the camera sees: a code's payload, or a package's text. */
function BrowserScannerView({ target, isTorchOn, onScan, ref }: ScannerViewProps): ReactElement {
  const [text, setText] = useState('');
  useImperativeHandle(ref, () => ({ recognizeText: async () => text.split('\n') }));

  const renderButton = (label: string, payload: string): ReactElement => (
    <Pressable key={label} role="button" style={styles.button} onPress={() => onScan([payload])}>
      <Text style={styles.label}>{label}</Text>
    </Pressable>
  );
  return (
    <View style={[styles.view, isTorchOn && styles.litView]}>
      <View style={styles.buttons}>
        {Object.entries(SAMPLE_CODES[target]).map(([label, code]) => renderButton(label, code))}
      </View>
      <TextInput
        aria-label="Camera input"
        placeholder="Paste a code, or a package's text"
        placeholderTextColor="#D4D4D8"
        multiline
        value={text}
        onChangeText={setText}
        style={[styles.label, styles.input]}
      />
      {renderButton('Scan the input', text)}
    </View>
  );
}

async function hasCameraPermission(): Promise<boolean> {
  return localStorage.getItem(PERMISSION_KEY) !== 'denied';
}

export const browserScanner: Scanner = {
  ScannerView: BrowserScannerView,
  hasCameraPermission,
  requestCameraPermission: hasCameraPermission,
};

const styles = StyleSheet.create({
  view: { flex: 1, justifyContent: 'center', gap: 6, padding: '13%', backgroundColor: '#18181B' },
  litView: { backgroundColor: '#27272A' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: {
    flexGrow: 1,
    flexBasis: 'auto',
    minHeight: 44,
    maxHeight: 44,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: 10,
    backgroundColor: '#3F3F46',
  },
  label: { color: '#FFFFFF', fontSize: 13 },
  input: { minHeight: 44, padding: 8, borderRadius: 10, borderWidth: 1, borderColor: '#85858F' },
});
