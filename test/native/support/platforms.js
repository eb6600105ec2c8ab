import { Platform } from 'react-native';

/** Declares a test of something that only one platform has. */
export const testOn = (platform, ...definition) => Platform.OS === platform && test(...definition);
