import { startTransition, useCallback, useDeferredValue, useOptimistic } from 'react';

function waitForPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}

/** Paints a control's new selection before `onChange` renders the content that goes with it. */
export function useOptimisticSelection<Value extends string>(
  value: Value,
  onChange: (value: Value) => void,
): [selectedValue: Value, selectValue: (value: Value) => void] {
  const [selectedValue, setSelectedValue] = useOptimistic(value);

  const selectValue = useCallback(
    (newValue: Value) => {
      startTransition(async () => {
        setSelectedValue(newValue);
        await waitForPaint();
        onChange(newValue);
      });
    },
    [onChange, setSelectedValue],
  );

  return [selectedValue, selectValue];
}

/** False in the first render, then true in an interruptible one, so costly content does not block a tap. */
export function useDeferredMount(): boolean {
  return useDeferredValue(true, false);
}
