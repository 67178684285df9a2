import type { PanelSection } from './section';

export const paymentSection: PanelSection = {
  title: 'Pool payments',
  renderFields: () => '',
  handleSubmit: () => '',
};
