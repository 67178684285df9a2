import { buildErasedEmail } from '@parvis/core/rules/privacy';
import { foldText } from '@parvis/core/rules/text';
import type { Context } from '../../platform/context';

export async function eraseProfile({ db }: Context, userId: string, replacementName: string): Promise<void> {
  await db
    .updateTable('users')
    .set({
      name: replacementName,
      email: buildErasedEmail(userId),
      searchText: foldText(replacementName),
      role: 'employee',
      department: '',
      managerId: null,
      employeeNumber: null,
      phone: null,
      photoId: null,
      monthlyNetSalaryCents: null,
      invitedAt: null,
      invitationDueAt: null,
    })
    .where('id', '=', userId)
    .execute();
}
