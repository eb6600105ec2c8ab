import { Refusal } from '../../domain/refusal.js';

const FORMAT_VERSION = 1;

function refuse() {
  throw new Refusal('storageFull');
}

/** JSON values in AsyncStorage under one owner's name: a user's id, or "phone" for what is shared. */
export function openDisk(storage, owner) {
  const prefix = `sinwan/${FORMAT_VERSION}/${owner}/`;
  const keyOf = (name) => prefix + name;
  const keysUnder = async (start) =>
    (await storage.getAllKeys()).filter((key) => key.startsWith(start));

  async function removeUnder(start) {
    for (const key of await keysUnder(start)) await storage.removeItem(key);
  }

  return {
    read: async (name) => JSON.parse(await storage.getItem(keyOf(name))),
    async readAll() {
      const pairs = await storage.multiGet(await keysUnder(prefix));
      return pairs.map(([key, text]) => [key.slice(prefix.length), JSON.parse(text)]);
    },
    save: (name, value) => storage.setItem(keyOf(name), JSON.stringify(value)).catch(refuse),
    remove: (name) => storage.removeItem(keyOf(name)),
    removeFolder: (folder) => removeUnder(keyOf(`${folder}/`)),
    clear: () => removeUnder(prefix),
  };
}
