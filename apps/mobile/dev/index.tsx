import '@expo/metro-runtime';

import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createPhoneServices } from '@/lib/device/phone';
import { registerApp } from '@/shell/register-app';

import { createBrowserServices } from './browser';
import { BrowserFrame } from './browser/browser-frame';
import { createFakeBilling } from './fake-billing';

const apiPort = String(Constants.expoConfig?.extra?.apiPort);

if (Platform.OS === 'web') {
  // End-to-end tests select their server with `dev.apiUrl`.
  const apiUrl = localStorage.getItem('dev.apiUrl') ?? `http://${location.hostname}:${apiPort}`;
  registerApp(createBrowserServices(apiUrl, createFakeBilling()), BrowserFrame);
} else {
  // The API runs on the machine that serves the bundle.
  const [bundlerHost] = String(Constants.expoConfig?.hostUri).split(':');
  registerApp(createPhoneServices(`http://${bundlerHost}:${apiPort}`, createFakeBilling()));
}
