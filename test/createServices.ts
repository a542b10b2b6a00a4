import { toLocalNoon } from '../src/domain/days';
import { MemoryStorage } from './MemoryStorage';

export const TODAY = '2027-01-15';

/** `device` holds the stand-ins' state, which a test reads and changes. */
export function createServices({
  today = TODAY,
  storage = new MemoryStorage(),
  languageTag = 'en-US',
  currencyCode = 'USD',
} = {}) {
  let idCount = 0;
  const device = {
    now: toLocalNoon(today).getTime(),
    widgetSnapshot: undefined,
    sharedFiles: [],
    pickedFile: null,
    openedUrls: [],
    haptics: [],
    clipboardText: '',
    isScreenReaderEnabled: false,
    isSplashVisible: true,
    datePicker: null,
  };

  const services = {
    storage,
    locale: { languageTag, currencyCode },
    textScale: 1,
    getCurrentTime: () => device.now,
    createId: () => `id-${String((idCount += 1)).padStart(6, '0')}`,
    writeWidgetSnapshot: async (snapshot) => void (device.widgetSnapshot = snapshot),
    files: {
      shareFile: async (file) => void device.sharedFiles.push(file),
      pickFile: async () => device.pickedFile,
      deleteTemporaryFiles: async () => void (device.sharedFiles = []),
    },
    DatePicker: (props) => {
      device.datePicker = props;
      return null;
    },
    openUrl: async (url) => void device.openedUrls.push(url),
    readClipboardText: async () => device.clipboardText,
    playHaptic: (kind) => device.haptics.push(kind),
    applyAppearance: () => undefined,
    isScreenReaderEnabled: async () => device.isScreenReaderEnabled,
    hideSplashScreen: () => (device.isSplashVisible = false),
  };

  return { services, device };
}
