import { useIsCramped } from '../hooks/useIsCramped.js';
import AppText from './AppText';

/** Money at the end of a row. Short of room, the currency and the figure take a line each. */
export default function RowAmount({ children }) {
  return (
    <AppText variant="label" centered>
      {useIsCramped() ? children.replace(/\s/, '\n') : children}
    </AppText>
  );
}
