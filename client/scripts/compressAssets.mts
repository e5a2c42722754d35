import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

const OUTPUT_DIRECTORY = 'dist';

async function compressFile(filePath: string): Promise<void> {
  const content = await readFile(filePath);
  await writeFile(`${filePath}.br`, await promisify(brotliCompress)(content));
  await writeFile(
    `${filePath}.gz`,
    await promisify(gzip)(content, { level: constants.Z_BEST_COMPRESSION }),
  );
}

const fileNames = await readdir(OUTPUT_DIRECTORY, { recursive: true });
await Promise.all(
  fileNames
    .filter((name) => /\.(js|css|ttf)$/.test(name))
    .map((name) => compressFile(path.join(OUTPUT_DIRECTORY, name))),
);
