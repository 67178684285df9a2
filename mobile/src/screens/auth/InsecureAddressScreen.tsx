import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInFrame } from './SignInFrame';

export function InsecureAddressScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <SignInFrame
      title={t('This app cannot connect safely')}
      subtitle={t('It was built without an HTTPS server address. Ask your IT team for a new version.')}
    />
  );
}
