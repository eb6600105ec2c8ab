import { create } from 'zustand';
import { guardLastTap } from './secondTap.js';

const NOTICE_MS = 4000;
const UNDO_MS = 10_000;
const MOST_OFFERS = 3;

/** The toasts on show, oldest first, how far they are lifted, and how many sheets are open. */
export const useToasts = create(() => ({ toasts: [], lift: 0, sheets: 0 }));

const showing = () => useToasts.getState().toasts;

function end(toast) {
  clearTimeout(toast.timer);
  useToasts.setState({ toasts: showing().filter((other) => other !== toast) });
  toast.onEnd?.();
}

function add(toast, lifeMs, replaced) {
  replaced.forEach(end);
  toast.timer = setTimeout(end, lifeMs, toast);
  useToasts.setState({ toasts: [...showing(), toast] });
}

/** A passing word on what just happened. */
export function showToast(message, icon = 'checkmark-circle') {
  add(
    { message, icon },
    NOTICE_MS,
    showing().filter((toast) => !toast.undo),
  );
}

/**
 * Offers Undo for 10 s. One with an `onEnd` becomes final when it ends, so it outlasts the next few
 * offers; any other gives way to the next.
 */
export function offerUndo({ onUndo, lifeMs = UNDO_MS, ...offer }) {
  offer.undo = () => {
    if (!showing().includes(offer)) return;
    onUndo();
    end(offer);
    guardLastTap();
  };
  const offers = showing().filter((toast) => toast.undo);
  const kept = offers.filter((toast) => toast.onEnd).slice(1 - MOST_OFFERS);
  add(
    offer,
    lifeMs,
    offers.filter((toast) => !kept.includes(toast)),
  );
}

export const clearToasts = () => showing().forEach(end);

export const endOffersOn = (recordId) =>
  showing()
    .filter(({ editedIds }) => editedIds?.includes(recordId))
    .forEach(end);

export const liftToasts = (lift) => useToasts.setState({ lift });

/** While a sheet is open it shows the toasts itself, since it covers the screen. Gives its undoing. */
export function takeOverToasts() {
  const count = (change) => useToasts.setState(({ sheets }) => ({ sheets: sheets + change }));
  count(1);
  return () => count(-1);
}
