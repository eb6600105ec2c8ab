import Toast from 'react-native-toast-message';

const NOTICE_MS = 4000;

/** A passing word on what just happened. */
export function showToast(message, icon = 'checkmark-circle') {
  Toast.show({ type: 'notice', visibilityTime: NOTICE_MS, props: { message, icon } });
}
