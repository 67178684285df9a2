import type { Approval } from '@parvis/core/api/approvals';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Actions } from '../../components/ActionBar';
import { RejectModal } from './RejectModal';

type DecisionCommands = {
  approve: (id: string, version: number) => Promise<unknown>;
  reject: (id: string, version: number, reason: string) => Promise<unknown>;
};

/** Returns the Reject and Approve actions that the user may take, and the modal that Reject opens. */
export function useDecisionActions(
  request: Approval,
  commands: DecisionCommands,
): { decisionActions: Actions; rejectModal: ReactNode } {
  const { t } = useTranslation();
  // The version on screen when Reject was pressed, in case the request changes behind the modal.
  const [versionToReject, setVersionToReject] = useState<number | null>(null);
  const { id, version, actions, owner } = request;
  return {
    decisionActions: [
      actions.includes('reject') && {
        label: t('Reject'),
        icon: X,
        variant: 'danger',
        run: () => setVersionToReject(version),
      },
      actions.includes('approve') && {
        label: t('Approve'),
        icon: Check,
        run: () => commands.approve(id, version),
      },
    ],
    rejectModal: versionToReject !== null && (
      <RejectModal
        ownerName={owner.name}
        onReject={(reason) => commands.reject(id, versionToReject, reason)}
        onClose={() => setVersionToReject(null)}
      />
    ),
  };
}
