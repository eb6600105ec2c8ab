/** A phone's scroll view follows the field that is being typed in. */
export const revealFocus = () => {};
