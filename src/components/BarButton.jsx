import { COLOR } from '../constants/theme.js';
import IconButton from './IconButton';

/** An icon button for a screen's bar. */
export default function BarButton(props) {
  return <IconButton color={COLOR.lime} {...props} />;
}
