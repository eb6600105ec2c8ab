// A GL library builds its web worker from the text of its own functions. Babel would point those at
// helpers that the worker cannot see, and on a phone no boundary or palm would draw.
const isGlLibrary = (file) => /node_modules[\\/]map(box|libre)-gl[\\/]/.test(file);

module.exports = { overrides: [{ exclude: isGlLibrary, presets: ['babel-preset-expo'] }] };
