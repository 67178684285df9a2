/** Returns the value that `fraction` of `values` do not exceed, or 0 when there are none. */
export function getQuantile(values: ArrayLike<number>, fraction: number): number {
  return Float64Array.from(values).sort()[Math.round((values.length - 1) * fraction)] ?? 0;
}
