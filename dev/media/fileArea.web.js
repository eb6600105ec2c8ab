export { get as find, set as keep } from 'idb-keyval';
