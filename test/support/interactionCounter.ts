import type { Page } from '@playwright/test';

/** Counts what the page itself receives from now on. The system's file picker is not counted. */
export async function startInteractionCounter(page: Page) {
  const state = await page.evaluateHandle(() => {
    const interactions = { tapCount: 0, typedFields: new Set<EventTarget>() };
    addEventListener('pointerdown', () => (interactions.tapCount += 1), true);
    addEventListener(
      'input',
      ({ target }) => target.type !== 'file' && interactions.typedFields.add(target),
      true,
    );
    return interactions;
  });
  return {
    async countTaps() {
      const count = await state.evaluate(({ tapCount }) => tapCount);
      if (count === 0) throw new Error('page received no pointerdown event');
      return count;
    },
    countTypedFields: () => state.evaluate(({ typedFields }) => typedFields.size),
  };
}
