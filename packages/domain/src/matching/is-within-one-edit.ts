/** Whether at most one insertion, deletion, substitution or transposition separates two texts. */
export function isWithinOneEdit(left: string, right: string): boolean {
  if (Math.abs(left.length - right.length) > 1) return false;

  let index = 0;
  while (index < left.length && left[index] === right[index]) index += 1;
  if (left.length > right.length) return left.endsWith(right.slice(index));
  if (left.length < right.length) return right.endsWith(left.slice(index));

  const isTransposed = left[index] === right[index + 1] && left[index + 1] === right[index];
  return left.endsWith(right.slice(index + (isTransposed ? 2 : 1)));
}
