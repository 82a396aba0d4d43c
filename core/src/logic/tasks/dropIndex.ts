/** The index at which a dragged row lands: it passes a neighbor at half that neighbor's height. */
export function findDropIndex(
  rowHeights: readonly number[],
  fromIndex: number,
  dragDistance: number,
): number {
  const direction = dragDistance < 0 ? -1 : 1;
  let remainingDistance = Math.abs(dragDistance);
  let index = fromIndex;
  let neighborHeight = rowHeights[index + direction];
  while (neighborHeight !== undefined && remainingDistance > neighborHeight / 2) {
    remainingDistance -= neighborHeight;
    index += direction;
    neighborHeight = rowHeights[index + direction];
  }
  return index;
}
