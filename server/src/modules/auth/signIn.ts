import type { CodeChannel, SignInResult } from '@parvis/core/api/auth';
import { signInMail } from '@parvis/core/messages/auth';
import { formatMessage } from '@parvis/core/messages/format';
import { getEmailDomain } from '@parvis/core/rules/text';
import type { Context, Scope, Services } from '../../platform/context';
import { ApiError } from '../../platform/errors';
import type { PublicContext } from '../../platform/http/routeTypes';
import { createCompanyScope } from '../../platform/scopes';
import { getProfile, setUserLanguage } from '../people/profile';
import { codeLifetimeMinutes, consumeCode, issueCode } from './codes';
import { createSession } from './sessions';

async function findCompanyScope(services: Services, email: string): Promise<Scope> {
  const { id } = await services.database
    .selectFrom('companyDomains')
    .select('id')
    .where('domain', '=', getEmailDomain(email))
    .executeTakeFirstOrThrow(() => new ApiError('company_not_registered'));
  return createCompanyScope(services, id);
}

function findActiveUser(
  { db }: Context,
  email: string,
): Promise<{ id: string; phone: string | null } | undefined> {
  return db
    .selectFrom('users')
    .select(['id', 'phone'])
    .where('email', '=', email)
    .where('active', 'is', true)
    .executeTakeFirst();
}

/** The answer depends neither on the address nor on the delivery, so it reveals no member or phone number. */
export async function requestSignInCode(
  { services, language }: PublicContext,
  { email, channel }: { email: string; channel: CodeChannel },
): Promise<{ channels: CodeChannel[] }> {
  const { smsSender } = services.providers;
  const scope = await findCompanyScope(services, email);
  await scope.transact(async (context) => {
    const code = await issueCode(context, email);
    const user = await findActiveUser(context, email);
    if (!user) return;
    const text = formatMessage(signInMail.text, language, { code, minutes: codeLifetimeMinutes });
    context.afterCommit(() =>
      channel === 'sms' && smsSender && user.phone
        ? smsSender.send(user.phone, text)
        : services.mailer.send({ to: email, subject: signInMail.subject[language], text }),
    );
  });
  return { channels: smsSender ? ['email', 'sms'] : ['email'] };
}

export async function verifySignInCode(
  { services, language }: PublicContext,
  { email, code }: { email: string; code: string },
): Promise<SignInResult> {
  const scope = await findCompanyScope(services, email);
  const result = await scope.transact(async (context) => {
    const isCodeValid = await consumeCode(context, email, code);
    const user = isCodeValid ? await findActiveUser(context, email) : undefined;
    if (!user) return null;
    await setUserLanguage(context, user.id, language);
    return { token: await createSession(context, user.id), user: await getProfile(context, user.id) };
  });
  if (!result) throw new ApiError('code_invalid');
  return result;
}
