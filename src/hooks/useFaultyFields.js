import { createContext, useContext, useEffect, useRef, useState } from 'react';
import { SPACE } from '../constants/theme.js';

/** The set of a form's fields that have an error. */
export const FaultyFields = createContext(null);

/** Gives a field's ref, and keeps the field in its form's set while it has an `error`. */
export function useFaultRef(error) {
  const faulty = useContext(FaultyFields);
  const ref = useRef(null);
  useEffect(() => {
    if (error) faulty?.add(ref);
    return () => void faulty?.delete(ref);
  }, [error, faulty]);
  return ref;
}

const topOf = (field, page) =>
  new Promise((resolve) => {
    field.measureLayout(page.getInnerViewRef(), (_left, top) => resolve(top));
  });

/** Each time that a form refuses to save, scrolls its page to the first field that has an error. */
export function useFaultyFields(refusals) {
  const pageRef = useRef(null);
  const [faulty] = useState(() => new Set());

  useEffect(() => {
    if (refusals === 0 || faulty.size === 0) return;
    Promise.all([...faulty].map((field) => topOf(field.current, pageRef.current))).then((tops) =>
      pageRef.current?.scrollTo({
        y: Math.max(0, Math.min(...tops) - SPACE.roomy),
        animated: false,
      }),
    );
  }, [refusals, faulty]);

  return { pageRef, faulty };
}
