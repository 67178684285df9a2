import type { CodeChannel, SignInResult } from '@parvis/core/api/auth';
import { createApiClient } from '../lib/apiClient';

const publicApi = createApiClient();

/** Returns the channels over which this server can send a code. */
export async function requestCode(email: string, channel: CodeChannel): Promise<CodeChannel[]> {
  const { channels } = await publicApi.call('POST /auth/code', { body: { email, channel } });
  return channels;
}

export function verifyCode(email: string, code: string): Promise<SignInResult> {
  return publicApi.call('POST /auth/verify', { body: { email, code } });
}
