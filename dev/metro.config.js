import path from 'node:path';
import { getDefaultConfig } from 'expo/metro-config.js';

// dev/ is listed as a workspace so that Expo serves from the repository's root. Otherwise whatever
// loads late, such as the map, lies outside the server's reach.
const config = getDefaultConfig(import.meta.dirname);

export default { ...config, watchFolders: [path.dirname(import.meta.dirname)] };
