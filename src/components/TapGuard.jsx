import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 350;

/** Covers its parent for a moment, so that a double tap cannot press what has only just appeared. */
export default function TapGuard({ style }) {
  const [guarding, setGuarding] = useState(true);
  useEffect(() => {
    const timer = setTimeout(setGuarding, DOUBLE_TAP_MS, false);
    return () => clearTimeout(timer);
  }, []);
  return guarding && <View collapsable={false} style={[StyleSheet.absoluteFill, style]} />;
}
