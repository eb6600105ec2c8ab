/** For a page that has lost room while a field was being typed in. */
export const revealFocus = () => document.activeElement.scrollIntoView({ block: 'nearest' });
