import { create } from 'zustand';
import { guardLastTap } from './secondTap.js';

const NOTICE_MS = 4000;
const UNDO_MS = 10_000;

/** The live toasts, oldest first; those set `aside`; how far they are lifted; and how many sheets are open. */
export const useToasts = create(() => ({ toasts: [], aside: [], lift: 0, sheets: 0 }));

export const selectShown = ({ toasts, aside }) => toasts.filter((toast) => !aside.includes(toast));

const live = () => useToasts.getState().toasts;

function end(toast) {
  clearTimeout(toast.timer);
  useToasts.setState({ toasts: live().filter((other) => other !== toast) });
  toast.onEnd?.();
}

export const clearToasts = (which = () => true) => live().filter(which).forEach(end);

function add(toast, lifeMs) {
  toast.timer = setTimeout(end, lifeMs, toast);
  useToasts.setState({ toasts: [...live(), toast] });
}

/** A passing word on what just happened. */
export function showToast(message, icon = 'checkmark-circle') {
  clearToasts((earlier) => !earlier.undo);
  add({ message, icon }, NOTICE_MS);
}

export function offerUndo({ onUndo, lifeMs = UNDO_MS, ...offer }) {
  offer.undo = () => {
    if (!live().includes(offer)) return;
    onUndo();
    end(offer);
    guardLastTap();
  };
  add(offer, lifeMs);
}

/** Hides the offers made so far, whose time runs on. Gives its undoing. */
export function setOffersAside() {
  const offers = selectShown(useToasts.getState()).filter((toast) => toast.undo);
  useToasts.setState(({ aside }) => ({ aside: [...aside, ...offers] }));
  return () =>
    useToasts.setState(({ aside }) => ({
      aside: aside.filter((toast) => !offers.includes(toast)),
    }));
}

export const liftToasts = (lift) => useToasts.setState({ lift });

/** While a sheet is open it shows the toasts itself, since it covers the screen. Gives its undoing. */
export function takeOverToasts() {
  const count = (change) => useToasts.setState(({ sheets }) => ({ sheets: sheets + change }));
  count(1);
  return () => count(-1);
}
