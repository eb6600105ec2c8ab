import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Every script of an export, with the files that it was built from. One with no map throws. */
export function readBundles(folder) {
  const read = (file) => readFileSync(path.join(folder, file), 'utf8');
  const endingIn = (suffix) =>
    readdirSync(folder, { recursive: true }).filter((file) => file.endsWith(suffix));
  const maps = endingIn('.map').map((file) => JSON.parse(read(file)));

  return endingIn('.js').map((file) => {
    // A web view's script and its map are each named by their own hash, and share only this id.
    const script = read(file);
    const map = maps.find(({ debugId }) => script.includes(`debugId=${debugId}`));
    if (!map) throw new Error(`${file} has no source map.`);
    return { file, sources: map.sources };
  });
}

/** A package may have a folder named dev or test of its own. */
export const isTooling = (source) =>
  source.includes('node_modules/')
    ? source.includes('maplibre')
    : /(^|\/)(dev|test|bench)\//.test(source);
