import { Buffer } from 'node:buffer';
import { pbkdf2Sync, randomFillSync } from 'node:crypto';

const convertToArrayBuffer = (bytes) => Uint8Array.from(bytes).buffer;

/** Node's implementations of the C++ objects that react-native-quick-crypto calls. */
const HYBRID_OBJECTS = {
  Utils: {
    stringToBuffer: (text, encoding) => convertToArrayBuffer(Buffer.from(text, encoding)),
  },
  Pbkdf2: {
    pbkdf2: async (password, salt, ...parameters) =>
      convertToArrayBuffer(
        pbkdf2Sync(new Uint8Array(password), new Uint8Array(salt), ...parameters),
      ),
  },
  Random: {
    randomFillSync: (buffer, offset, size) =>
      randomFillSync(new Uint8Array(buffer), offset, size).buffer,
  },
};

export const NitroModules = { createHybridObject: (name) => HYBRID_OBJECTS[name] };
