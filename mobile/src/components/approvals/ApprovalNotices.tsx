import type { Approval } from '@parvis/core/api/approvals';
import type { ApprovalFlag } from '@parvis/core/rules/approvals';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TranslationKey } from '../../i18n';
import { Notice } from '../Notice';

const messageByFlag: Record<ApprovalFlag, TranslationKey> = {
  own_manager_changed: '{{name}} changed their own manager before this request.',
  own_salary_changed: '{{name}} changed their own salary before this request.',
};

type Props = { request: Approval };

export function ApprovalNotices({ request }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {request.rejectReason !== null && (
        <Notice tone="danger" title={t('Reason for rejection')} message={request.rejectReason} />
      )}
      {request.pendingParty === 'nobody' && (
        <Notice
          tone="warning"
          message={t('Nobody can decide this yet: you have no manager, and there is no other HR manager.')}
        />
      )}
      {request.flags.map((flag) => (
        <Notice key={flag} tone="warning" message={t(messageByFlag[flag], { name: request.owner.name })} />
      ))}
    </>
  );
}
