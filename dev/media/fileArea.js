import { File, Paths } from 'expo-file-system';

const fileOf = (name) => new File(Paths.document, `photo-${name}`);

export const keep = async (name, text) => fileOf(name).write(text);

export const find = async (name) => (fileOf(name).exists ? fileOf(name).text() : undefined);

export const erase = async (name) => fileOf(name).exists && fileOf(name).delete();
