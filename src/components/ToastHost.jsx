import { useDeferredValue, useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { selectShown, useToasts } from './toast.js';
import Toasts from './Toasts';

const ABOVE_PINNED_BUTTON = 88;

// The stock toasts do not mirror, and have no button.
const CONFIG = { stack: ({ isVisible }) => isVisible && <Toasts /> };

// A toast that slid in would cross the pinned buttons, and take a tap meant for them.
const AT_ONCE = { type: 'timing', duration: 0 };

export default function ToastHost() {
  const lift = useToasts((state) => state.lift);
  const bottomOffset = useSafeAreaInsets().bottom + ABOVE_PINNED_BUTTON + lift;
  // What a toast reports is drawn first.
  const shown = useDeferredValue(
    useToasts((state) => selectShown(state).length > 0 && state.sheets === 0),
  );
  useEffect(() => (shown ? Toast.show({ bottomOffset }) : Toast.hide()), [shown, bottomOffset]);
  return (
    <Toast
      config={CONFIG}
      animationConfig={AT_ONCE}
      type="stack"
      position="bottom"
      autoHide={false}
      swipeable={false}
    />
  );
}
