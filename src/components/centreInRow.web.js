function middleOf(element) {
  const { left, width } = element.getBoundingClientRect();
  return left + width / 2;
}

// A relative move, since a browser counts a mirrored row's offset from the other end.
export function centreInRow(row, item) {
  row.scrollBy({ left: middleOf(item) - middleOf(row) });
}
