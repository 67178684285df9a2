import type { UserContext } from '../../platform/context';
import { ApiError, assertValid } from '../../platform/errors';
import { getUserRow, type UserRow } from './directory';
import { planUserEdits } from './editPlan';
import { listRelatedUsers } from './hierarchy';
import { saveUserWrites } from './userWrites';

/** A new manager who is one of the direct reports takes the leaver's own manager. The caller holds `lockPeople`. */
export async function reassignDirectReports(
  context: UserContext,
  leaver: UserRow,
  newManagerId: string,
): Promise<void> {
  const newManager = await getUserRow(context, newManagerId);
  if (!newManager.active) throw new ApiError('manager_inactive', {}, { field: 'newManagerId' });
  const directReports = await context.db
    .selectFrom('users')
    .selectAll()
    .where('managerId', '=', leaver.id)
    .where('active', 'is', true)
    .execute();
  // `managerName` is null when the leaver's manager is deactivated too.
  const inheritedManagerId = leaver.managerName === null ? null : leaver.managerId;
  const edits = directReports.map(({ id }) => ({
    id,
    changes: { managerId: id === newManagerId ? inheritedManagerId : newManagerId },
  }));
  const relatedUsers = await listRelatedUsers(context, {
    id: leaver.id,
    changes: { managerId: newManagerId },
  });
  const plan = planUserEdits([...relatedUsers, ...directReports], edits, context.company.domain);
  for (const { violation } of plan.violations) assertValid(violation, { field: 'newManagerId' });
  await saveUserWrites(context, plan.writes);
}
