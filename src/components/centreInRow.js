import { Dimensions } from 'react-native';

/** Scrolls a sideways, screen-wide ScrollView until one of its items is in the middle. */
export function centreInRow(row, item) {
  item.measureLayout(row.getInnerViewRef(), (left, _top, width) =>
    row.scrollTo({ x: Math.max(0, left + (width - Dimensions.get('window').width) / 2) }),
  );
}
