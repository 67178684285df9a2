import type { UserContext } from '../../platform/context';
import { endUserSessions } from '../auth/sessions';
import { deactivateUser } from '../people/users';

export async function offboardUser(context: UserContext, userId: string): Promise<void> {
  await deactivateUser(context, userId);
  await endUserSessions(context, userId);
}
