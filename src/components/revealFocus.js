/** On a phone this is left to the native scroll view. */
export const revealFocus = () => {};
