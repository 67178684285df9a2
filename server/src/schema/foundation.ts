import type { MessageParams } from '@parvis/core/messages/format';
import type { NotificationKind } from '@parvis/core/messages/notifications';
import type { AuditAction, AuditDetails } from '@parvis/core/rules/audit';
import type { CompanyLimits } from '@parvis/core/rules/limits';
import type { NotificationTarget, TargetType } from '@parvis/core/rules/notifications';
import type { Generated } from 'kysely';
import type { Instant, JsonArray } from './columns';

export type NewNotification = NotificationTarget & { kind: NotificationKind; params?: MessageParams };

export type FoundationTables = {
  companyDomains: { id: string; domain: string };
  companies: CompanyLimits & {
    name: string;
    currency: string;
    timeZone: string;
    mileageRate: string | null;
    iban: string | null;
  };
  auditEntries: {
    id: Generated<string>;
    sequence: Generated<number>;
    actorId: string;
    action: AuditAction;
    userId: string | null;
    details: AuditDetails;
    createdAt: Instant;
  };
  signInCodes: {
    companyId: Generated<string>;
    email: string;
    salt: Buffer | null;
    codeHash: Buffer | null;
    wrongTryCount: Generated<number>;
    issueTimes: JsonArray<number>;
    failureTimes: JsonArray<number>;
    updatedAt: Instant;
  };
  sessions: { id: Generated<string>; userId: string; tokenHash: string; expiresAt: Instant };
  notifications: {
    id: Generated<string>;
    sequence: Generated<number>;
    userId: string;
    kind: NotificationKind;
    params: MessageParams;
    targetType: TargetType;
    targetId: string;
    read: Generated<boolean>;
    mailDueAt: Instant | null;
    createdAt: Instant;
  };
  broadcasts: {
    id: Generated<string>;
    authorId: string;
    notification: NewNotification;
    lastUserId: Generated<string>;
  };
  rates: { companyId: Generated<string>; currency: string; date: string; rate: string };
};
