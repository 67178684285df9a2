/** Returns the fields of `values` that differ from `initialValues`, so a save keeps someone else's edits. */
export function pickChangedFields<Values extends object>(
  initialValues: NoInfer<Values>,
  values: Values,
): Partial<Values> {
  const entries = Object.entries(values).filter(
    ([name, value]) => initialValues[name as keyof Values] !== value,
  );
  return Object.fromEntries(entries) as Partial<Values>;
}
