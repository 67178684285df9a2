/** Fixed product limits. Money limits are company settings; see `CompanyLimits`. */
export const limits = {
  fileMegabytes: 15,
  imageMegapixels: 50,
  pdfPages: 20,
  jsonBodyKilobytes: 256,
  pageSize: 100,
  reportLines: 200,
  nameLength: 120,
  noteLength: 1000,
  /** Keeps any sum of amounts far below `Number.MAX_SAFE_INTEGER`. */
  amountCents: 999_999_999_999,
} as const;

export const bytesPerMegabyte = 1024 * 1024;

export type CompanyLimits = {
  maxLineCents: number;
  receiptThresholdCents: number;
  loanCeilingCents: number;
  minContributionCents: number;
  maxContributionCents: number;
};

export const defaultLimitsInEuroCents: CompanyLimits = {
  maxLineCents: 10_000_00,
  receiptThresholdCents: 25_00,
  loanCeilingCents: 10_000_00,
  minContributionCents: 1_00,
  maxContributionCents: 500_00,
};
