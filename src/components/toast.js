import Toast from 'react-native-toast-message';

const LIFE_MS = { notice: 4000, offer: 10_000 };

// A notice and an offer of Undo show together, so that a notice never cuts an Undo short.
const showing = { notice: null, offer: null };

function put(place, toast) {
  const ending = showing[place];
  clearTimeout(ending?.timer);
  showing[place] = toast && { ...toast, timer: setTimeout(put, LIFE_MS[place], place, null) };
  if (showing.notice || showing.offer) Toast.show({ props: { ...showing } });
  else Toast.hide();
  ending?.onEnd?.();
}

/** A passing word on what just happened. */
export const showToast = (message, icon = 'checkmark-circle') => put('notice', { message, icon });

/** Offers Undo for 10 s, or until the next offer. `onEnd` is called however the offer ends. */
export function offerUndo({ message, onUndo, onEnd }) {
  const undo = () => {
    if (showing.offer?.undo !== undo) return;
    onUndo();
    put('offer', null);
  };
  put('offer', { message, undo, onEnd });
}

export function clearToasts() {
  put('notice', null);
  put('offer', null);
}
