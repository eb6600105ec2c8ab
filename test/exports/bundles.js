import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Every script under `folder`, with the files that it was built from. One with no map throws. */
export const readBundles = (folder) =>
  readdirSync(folder, { recursive: true })
    .filter((file) => file.endsWith('.js'))
    .map((file) => ({
      file,
      sources: JSON.parse(readFileSync(path.join(folder, `${file}.map`))).sources,
    }));

/** A package may have a folder named dev or test of its own. */
export const isTooling = (source) =>
  source.includes('node_modules/')
    ? source.includes('maplibre')
    : /(^|\/)(dev|test|bench)\//.test(source);
