import type { ComponentType } from 'react';

import type { PickedFile } from '../domain/files/fileText';
import type { Appearance, Day, Timestamp } from '../domain/types';
import type { WidgetSnapshot } from '../domain/widget/widgetSnapshot';

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface DeviceLocale {
  /** A BCP 47 tag. */
  languageTag: string;
  currencyCode: string | null;
}

export interface OutgoingFile {
  name: string;
  mimeType: 'text/csv' | 'application/json';
  /** Written as UTF-8. */
  text: string;
}

export interface FileService {
  shareFile: (file: OutgoingFile) => Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Deletes the copies that sharing and picking left in the app's directories. */
  deleteTemporaryFiles: () => Promise<void>;
}

export type HapticKind = 'tap' | 'success';

/** The picker is open while it is mounted. */
export interface DatePickerProps {
  title: string;
  value: Day;
  onSelect: (day: Day) => void;
  onCancel: () => void;
}

/** The services that the store needs. */
export interface StoreServices {
  storage: KeyValueStorage;
  files: FileService;
  locale: DeviceLocale;
  getCurrentTime: () => Timestamp;
  createId: () => string;
  /** `snapshot` is null when no goal is selected. */
  writeWidgetSnapshot: (snapshot: WidgetSnapshot | null) => Promise<void>;
}

/** Everything that an entry point passes to the app. */
export interface Services extends StoreServices {
  /** Multiplies font sizes. 1 on phones, where the system scales text. */
  textScale: number;
  DatePicker: ComponentType<DatePickerProps>;
  openUrl: (url: string) => Promise<void>;
  readClipboardText: () => Promise<string>;
  playHaptic: (kind: HapticKind) => void;
  /** Applies the appearance to native UI, such as the keyboard and the root view. */
  applyAppearance: (appearance: Appearance, backgroundColor: string) => void;
  isScreenReaderEnabled: () => Promise<boolean>;
  hideSplashScreen: () => void;
}
