import type { ComponentType } from 'react';

import type { SqlConnection } from '@/lib/database';

import type { Billing } from './billing.types';
import type { Files } from './files.types';
import type { AppLock } from './app-lock.types';
import type { Notifications } from './notifications.types';
import type { Printer } from './printer.types';
import type { Scanner } from './scanner.types';

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

export interface DatabaseFile {
  /** Rejects, and leaves the file untouched, when an existing file cannot be decrypted. */
  open(): Promise<SqlConnection>;
  /** Deletes the file and its key. The connection must be closed. */
  erase(): Promise<void>;
}

export interface Speech {
  /** Resolves when speech ends or is stopped. Rejects with `speech_unavailable` without a voice. */
  speak(paragraphs: string[], localeTag: string): Promise<void>;
  stop(): Promise<void>;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  /** `yyyy-MM-dd` or `HH:mm`, by `mode`. */
  value: string;
  onChange: (value: string) => void;
  onClose: () => void;
}

/** The app's one boundary to the device. An entry point passes an implementation. */
export interface DeviceServices {
  apiUrl: string;
  billing: Billing;
  databaseFile: DatabaseFile;
  files: Files;
  appLock: AppLock;
  notifications: Notifications;
  printer: Printer;
  scanner: Scanner;
  secureStorage: SecureStorage;
  speech: Speech;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  openSystemSettings(): Promise<void>;
}
