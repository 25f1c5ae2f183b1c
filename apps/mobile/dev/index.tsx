import '@expo/metro-runtime';

import { Fragment, type ComponentType, type PropsWithChildren } from 'react';
import { Platform } from 'react-native';

import type { DeviceServices } from '@/lib/device';
import { createPhoneServices } from '@/lib/device/phone';
import { registerApp } from '@/shell/register-app';

import { createBrowserServices } from './browser';
import { installAccessibilityStandIn } from './browser/accessibility';
import { BrowserFrame } from './browser/browser-frame';
import { exposeTestHooks } from './browser/test-hooks';
import { DemoLoader } from './demo/demo-loader';
import { createFakeBilling } from './fake-billing';

const apiPort = process.env.EXPO_PUBLIC_API_PORT || '4000';
const isDemoCommand = process.env.EXPO_PUBLIC_DEMO === '1';

function registerDevApp(
  device: DeviceServices,
  isDemo: boolean,
  Frame: ComponentType<PropsWithChildren> = Fragment,
): void {
  registerApp(device, ({ children }) => (
    <Frame>{isDemo ? <DemoLoader device={device}>{children}</DemoLoader> : children}</Frame>
  ));
}

if (Platform.OS === 'web') {
  // End-to-end tests select their server with `dev.apiUrl`.
  const apiUrl = localStorage.getItem('dev.apiUrl') ?? `http://${location.hostname}:${apiPort}`;
  const isDemo = isDemoCommand || localStorage.getItem('dev.demo') !== null;
  installAccessibilityStandIn();
  exposeTestHooks();
  registerDevApp(createBrowserServices(apiUrl, createFakeBilling()), isDemo, BrowserFrame);
} else {
  // The API runs on the machine that serves the bundle, which the Metro runtime puts in `location`.
  const apiUrl = `http://${location.hostname}:${apiPort}`;
  registerDevApp(createPhoneServices(apiUrl, createFakeBilling()), isDemoCommand);
}
