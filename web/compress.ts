import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

const OUTPUT_DIRECTORY = 'dist';
const COMPRESSIBLE_FILE_PATTERN = /\.(js|ttf)$/;

// The server sends `<file>.gz` in place of `<file>` to a client that accepts gzip.
for (const name of readdirSync(OUTPUT_DIRECTORY, { recursive: true, encoding: 'utf8' })) {
  if (!COMPRESSIBLE_FILE_PATTERN.test(name)) continue;
  const path = join(OUTPUT_DIRECTORY, name);
  writeFileSync(`${path}.gz`, gzipSync(readFileSync(path)));
}
