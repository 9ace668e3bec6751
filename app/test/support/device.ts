function createMemoryStorage() {
  const values = new Map();
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

const PHOTO = { uri: 'file:///photo.jpg', fileName: 'photo.jpg', mimeType: 'image/jpeg' };

/** A `Device` in memory. Pass the same one to `startApp` again to simulate a restart. */
export function createTestDevice() {
  const listeners = new Set();
  let isOnline = true;
  return {
    secureStorage: createMemoryStorage(),
    userStorage: createMemoryStorage(),
    photos: {
      takePhoto: jest.fn(async () => PHOTO),
      pickPhoto: jest.fn(async () => PHOTO),
      recoverPhoto: jest.fn(async () => null),
    },
    files: {
      pickDocuments: jest.fn(async () => [
        { uri: 'file:///statement.csv', fileName: 'statement.csv', mimeType: 'text/csv' },
      ]),
      createUploadBody: async () => new FormData(),
      shareFile: jest.fn(async () => undefined),
      printHtml: jest.fn(async () => undefined),
      deleteCachedFile: jest.fn(),
      clearFileCache: jest.fn(),
    },
    reminders: {
      getPermission: jest.fn(async () => 'granted'),
      requestPermission: jest.fn(async () => 'granted'),
      replaceReminders: jest.fn(async () => undefined),
      watchOpenedReminders: jest.fn(() => () => undefined),
    },
    PdfViewer: null,
    hashPin: async (pin) => pin,
    watchConnection(_healthUrl, listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      for (const listener of listeners) listener(isOnline);
    },
  };
}
