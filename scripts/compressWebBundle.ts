/** Writes a Brotli copy beside each script of the web export. The server sends that copy. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync } from 'node:zlib';

const SCRIPT_DIRECTORY = 'dist/_expo/static/js/web';

for (const fileName of readdirSync(SCRIPT_DIRECTORY).filter((name) => name.endsWith('.js'))) {
  const filePath = path.join(SCRIPT_DIRECTORY, fileName);
  const compressed = brotliCompressSync(readFileSync(filePath));
  writeFileSync(`${filePath}.br`, compressed);
  console.log(`${fileName}.br: ${compressed.length} bytes`);
}
