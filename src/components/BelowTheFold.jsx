import { useDeferredValue } from 'react';

/** Draws its children a frame after the rest of the screen, so that the top of it opens sooner. */
export default function BelowTheFold({ children }) {
  return useDeferredValue(true, false) && children;
}
