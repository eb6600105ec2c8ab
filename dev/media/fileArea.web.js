export { del as erase, get as find, set as keep } from 'idb-keyval';
