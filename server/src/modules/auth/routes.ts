import type { authEndpoints } from '@parvis/core/api/auth';
import type { Routes } from '../../platform/http/routeTypes';
import { endCurrentSession } from './sessions';
import { requestSignInCode, verifySignInCode } from './signIn';

export const authRoutes: Routes<typeof authEndpoints> = {
  'POST /auth/code': { withoutSession: (context, { body }) => requestSignInCode(context, body) },
  'POST /auth/verify': { withoutSession: (context, { body }) => verifySignInCode(context, body) },
  'POST /auth/sign-out': endCurrentSession,
};
