import type { PanelSection } from './section';

export const cardSection: PanelSection = {
  title: 'Test charge',
  renderFields: () => '',
  handleSubmit: () => '',
};
