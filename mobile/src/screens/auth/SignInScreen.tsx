import type { CodeChannel } from '@parvis/core/api/auth';
import { normalizeEmail, validateEmail } from '@parvis/core/rules/text';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { TextField } from '../../components/fields/TextField';
import { Column } from '../../components/Flex';
import { Notice } from '../../components/Notice';
import { useSessionControls } from '../../context/SessionContext';
import { createViolationError, isConnectionError } from '../../lib/requestError';
import { useTaskRunner } from '../../lib/taskRunner';
import { requestCode, verifyCode } from '../../services/auth';
import { SignInFrame } from './SignInFrame';

const codeLength = 6;

type CodeRequest = { email: string; channels: CodeChannel[] };

function EmailStep({
  hasExpired,
  onSent,
}: {
  hasExpired: boolean;
  onSent: (request: CodeRequest) => void;
}): ReactNode {
  const { t } = useTranslation();
  const [email, setEmail] = useState('');
  const { runTask, runningTaskName, error } = useTaskRunner();

  function handleSubmit(): void {
    runTask('request', async () => {
      const violation = validateEmail(email);
      if (violation) throw createViolationError(violation);
      onSent({ email: normalizeEmail(email), channels: await requestCode(email, 'email') });
    });
  }

  return (
    <SignInFrame
      title={t('Sign in to Parvis')}
      subtitle={t('We will send a one-time code to your work e-mail.')}
    >
      {hasExpired && !error && <Notice message={t('Your session has ended. Sign in again to continue.')} />}
      <TextField
        label={t('Work e-mail')}
        value={email}
        onChange={setEmail}
        icon={Mail}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={handleSubmit}
      />
      {error && <Notice tone="danger" message={error.message} />}
      <Button
        label={isConnectionError(error) ? t('Retry') : t('Send me a code')}
        size="large"
        busy={runningTaskName !== null}
        onPress={handleSubmit}
      />
    </SignInFrame>
  );
}

function CodeStep({ email, channels, onBack }: CodeRequest & { onBack: () => void }): ReactNode {
  const { t } = useTranslation();
  const { signIn } = useSessionControls();
  const [code, setCode] = useState('');
  const [resentChannel, setResentChannel] = useState<CodeChannel | null>(null);
  const { runTask, runningTaskName, error } = useTaskRunner();

  function submitCode(digits: string): void {
    setResentChannel(null);
    runTask('verify', async () => signIn(await verifyCode(email, digits)));
  }

  function handleCodeChange(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, codeLength);
    setCode(digits);
    if (digits.length === codeLength && digits !== code) submitCode(digits);
  }

  function resendCode(channel: CodeChannel): void {
    runTask(channel, async () => {
      await requestCode(email, channel);
      setCode('');
      setResentChannel(channel);
    });
  }

  const resentMessage =
    resentChannel === 'sms'
      ? t('A new code is on its way: by text if HR has your number, otherwise by e-mail.')
      : t('A new code is on its way.');
  return (
    <SignInFrame
      title={t('Check your e-mail')}
      subtitle={t('Enter the 6-digit code sent to {{email}}.', { email })}
    >
      <TextField
        label={t('Code')}
        value={code}
        onChange={handleCodeChange}
        icon={KeyRound}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      {error && <Notice tone="danger" message={error.message} />}
      {!error && resentChannel && <Notice tone="success" message={resentMessage} />}
      <Button
        label={isConnectionError(error) ? t('Retry') : t('Sign in')}
        size="large"
        busy={runningTaskName === 'verify'}
        disabled={code.length < codeLength}
        onPress={() => submitCode(code)}
      />
      <Column gap="none">
        <Button
          variant="link"
          label={t('Send a new code')}
          busy={runningTaskName === 'email'}
          onPress={() => resendCode('email')}
        />
        {channels.includes('sms') && (
          <Button
            variant="link"
            label={t('Text me the code instead')}
            busy={runningTaskName === 'sms'}
            onPress={() => resendCode('sms')}
          />
        )}
        <Button variant="link" label={t('Use another address')} onPress={onBack} />
      </Column>
    </SignInFrame>
  );
}

type Props = { hasExpired: boolean };

export function SignInScreen({ hasExpired }: Props): ReactNode {
  const [request, setRequest] = useState<CodeRequest | null>(null);
  return request ? (
    <CodeStep {...request} onBack={() => setRequest(null)} />
  ) : (
    <EmailStep hasExpired={hasExpired} onSent={setRequest} />
  );
}
