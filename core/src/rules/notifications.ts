const pathByTargetType = {
  advance_request: 'advance-requests/:id',
  benefit: 'benefits/:id',
  card: 'card',
  card_transaction: 'card-transactions/:id',
  deal: 'deals/:id',
  event: 'events/:id',
  group: 'groups/:id',
  moderation: 'hr/moderation',
  expense_report: 'expense-reports/:id',
  my_money: 'money',
  pool: 'pools/:id',
  post: 'posts/:id',
  ride: 'rides/:id',
  survey: 'surveys/:id',
};

export type TargetType = keyof typeof pathByTargetType;
export const targetTypes = Object.keys(pathByTargetType) as TargetType[];

export type NotificationTarget = { targetType: TargetType; targetId: string };

/** Returns the app path that a notification, a push or an e-mail opens. */
export function getTargetPath({ targetType, targetId }: NotificationTarget): string {
  return `/app/${pathByTargetType[targetType].replace(':id', targetId)}`;
}
