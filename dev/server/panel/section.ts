import type { LocalServer } from '../localServer';

/** One form of the dev panel. */
export type PanelSection = {
  title: string;
  /** Returns the HTML inside the form, with its submit buttons. */
  renderFields: (server: LocalServer) => string | Promise<string>;
  /** Returns the plain text to show as the result. */
  handleSubmit: (server: LocalServer, fields: Record<string, string>) => string | Promise<string>;
};
