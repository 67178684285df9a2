import type { AuditEntry } from '@parvis/core/api/audit';
import { formatAuditDetails, titleByAuditAction } from '@parvis/core/messages/auditLog';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../context/ProfileContext';
import { useFormatters } from '../../lib/formatters';

type EntryWording = { getTitle: (entry: AuditEntry) => string; formatDetails: (entry: AuditEntry) => string };

export function useEntryWording(): EntryWording {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const { currency, timeZone } = useProfile().company;
  return {
    getTitle: ({ action }) => titleByAuditAction[action][language],
    formatDetails: ({ redacted, details }) =>
      redacted
        ? t('Hidden since this person’s data was erased')
        : formatAuditDetails(details, { language, currency, timeZone }).join('\n'),
  };
}
