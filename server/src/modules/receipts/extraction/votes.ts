export type Vote<Value> = { value: Value; weight: number };

/** `isCertain` means that another OCR pass would not change `value`. */
export type Finding<Value> = { value: Value; isCertain: boolean };

export function sumNumbers(numbers: number[]): number {
  return numbers.reduce((sum, number) => sum + number, 0);
}

/** Sums the weights of equal values. The heaviest value comes first. */
export function tallyVotes<Value>(votes: Vote<Value>[]): Vote<Value>[] {
  const weightByValue = new Map<Value, number>();
  for (const { value, weight } of votes) weightByValue.set(value, (weightByValue.get(value) ?? 0) + weight);
  return [...weightByValue]
    .map(([value, weight]) => ({ value, weight }))
    .sort((first, second) => second.weight - first.weight);
}
