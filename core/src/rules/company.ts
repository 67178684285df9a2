export const pageKinds = ['strategy', 'org'] as const;
export type PageKind = (typeof pageKinds)[number];

export const maxPageBodyLength = 50_000;

/** A page may link only to the web and to mail. */
export function isAllowedLink(url: string): boolean {
  return /^(https?:\/\/|mailto:)\S/i.test(url);
}
