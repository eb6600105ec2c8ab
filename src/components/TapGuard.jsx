import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 350;

/** Covers its parent for a moment, so that a double tap cannot press what has only just appeared. */
export default function TapGuard({ ms = DOUBLE_TAP_MS, style }) {
  const [guarding, setGuarding] = useState(true);
  useEffect(() => {
    const timer = setTimeout(setGuarding, ms, false);
    return () => clearTimeout(timer);
  }, [ms]);
  return guarding && <View collapsable={false} style={[StyleSheet.absoluteFill, style]} />;
}
