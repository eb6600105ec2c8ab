const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

/** Android's AsyncStorage holds 6 MB by default, which a few large farms would fill. */
module.exports = (config, megabytes) =>
  withGradleProperties(config, (gradle) => {
    const others = gradle.modResults.filter((line) => line.key !== KEY);
    gradle.modResults = [...others, { type: 'property', key: KEY, value: String(megabytes) }];
    return gradle;
  });
