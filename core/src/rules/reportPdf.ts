export const reportPdfLimits = { receiptPages: 1000, megabytes: 100 } as const;

// A file name has at most 255 bytes, and a code point up to four.
const maxFileNameLength = 60;

export function getReportPdfName({ owner, title }: { owner: { name: string }; title: string }): string {
  const words = `${owner.name} ${title}`.split(/[\s/\\:*?"<>|.,#%]+/).filter(Boolean);
  return `${[...words.join('-')].slice(0, maxFileNameLength).join('')}.pdf`;
}
