import { paymentBehaviors } from '../fakes/paymentProvider';
import type { PanelSection } from './section';

export const paymentSection: PanelSection = {
  title: 'Pool payments',
  renderFields: () =>
    paymentBehaviors
      .map((behavior) => `<button name="behavior" value="${behavior}">${behavior}</button>`)
      .join(''),
  handleSubmit({ fakes }, fields) {
    fakes.paymentProvider.behavior =
      paymentBehaviors.find((behavior) => behavior === fields.behavior) ?? 'pay';
    return `The payment provider will now ${fakes.paymentProvider.behavior}.`;
  },
};
