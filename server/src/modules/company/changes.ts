import type { Context } from '../../platform/context';
import { acquireLock } from '../../platform/database/locks';
import { publishChange } from '../../platform/realtime/rooms';
import { listHrUserIds } from '../people/directory';

/** The rules on cycles and unique names span rows, so writes to units run one at a time. */
export function lockUnits(context: Context): Promise<void> {
  return acquireLock(context, 'org_units');
}

/** The audience is HR only, so one edit does not make every device in the company refetch. */
export async function publishCompanyChange(context: Context): Promise<void> {
  publishChange(context, await listHrUserIds(context), ['company']);
}
