import { z } from 'zod';
import type { Endpoints } from './endpoint';
import { profileSchema } from './people';
import { createTextSchema, emailSchema } from './schemas';

const channelSchema = z.enum(['email', 'sms']);
export type CodeChannel = z.output<typeof channelSchema>;

const signInResultSchema = z.object({ token: z.string(), user: profileSchema });
export type SignInResult = z.output<typeof signInResultSchema>;

export const authEndpoints = {
  'POST /auth/code': {
    summary: 'Send a one-time code. The answer is the same for every address of a registered domain',
    access: 'public',
    body: z.object({ email: emailSchema, channel: channelSchema.default('email') }),
    response: z.object({ channels: z.array(channelSchema) }),
  },
  'POST /auth/verify': {
    summary: 'Exchange a one-time code for a session token',
    access: 'public',
    body: z.object({ email: emailSchema, code: createTextSchema(20) }),
    response: signInResultSchema,
  },
  'POST /auth/sign-out': { summary: 'End the caller’s session and close its sockets', access: 'member' },
} as const satisfies Endpoints;
