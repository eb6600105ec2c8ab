import { useNavigationState, useRoute } from '@react-navigation/native';
import { create } from 'zustand';

const useClosingKey = create(() => null);

export function useIsInSight() {
  const { key } = useRoute();
  const closingKey = useClosingKey();
  return useNavigationState(
    ({ routes }) => routes.findLast((route) => route.key !== closingKey)?.key === key,
  );
}

/** A browser has no slide to hide the work, so it draws the screen below before taking this one apart. */
export function closeScreen(navigation) {
  function takeApart() {
    if (navigation.isFocused()) navigation.goBack();
    useClosingKey.setState(null);
  }
  useClosingKey.setState(navigation.getState().routes.at(-1).key);
  requestAnimationFrame(() => setTimeout(takeApart));
}
