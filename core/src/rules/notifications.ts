export const targetTypes = ['expense_report'] as const;
export type TargetType = (typeof targetTypes)[number];

export type NotificationTarget = { targetType: TargetType; targetId: string };

const pathByTargetType: Record<TargetType, string> = {
  expense_report: 'expense-reports/:id',
};

/** Returns the app path that a notification, a push or an e-mail opens. */
export function getTargetPath({ targetType, targetId }: NotificationTarget): string {
  return `/app/${pathByTargetType[targetType].replace(':id', targetId)}`;
}
