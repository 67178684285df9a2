import type { MessageParams } from '@parvis/core/messages/format';
import type { NotificationKind } from '@parvis/core/messages/notifications';
import type { AuditAction, AuditDetails } from '@parvis/core/rules/audit';
import type { Language } from '@parvis/core/rules/language';
import type { CompanyLimits } from '@parvis/core/rules/limits';
import type { TargetType } from '@parvis/core/rules/notifications';
import type { Role } from '@parvis/core/rules/people';
import type { Generated } from 'kysely';
import type { Instant, JsonArray } from './columns';

export type FileKind = 'image' | 'pdf';
export type RenditionSize = 'thumbnail' | 'preview';

export type FoundationTables = {
  companyDomains: { id: string; domain: string };
  companies: CompanyLimits & { name: string; currency: string; timeZone: string };
  users: {
    companyId: Generated<string>;
    id: Generated<string>;
    name: string;
    email: string;
    role: Generated<Role>;
    department: Generated<string>;
    searchText: string;
    managerId: string | null;
    photoId: string | null;
    phone: string | null;
    monthlyNetSalaryCents: number | null;
    active: Generated<boolean>;
    language: Generated<Language>;
    pushEnabled: Generated<boolean>;
    emailEnabled: Generated<boolean>;
    createdBy: string | null;
  };
  files: {
    id: Generated<string>;
    userId: string;
    kind: FileKind;
    contentType: string;
    pageCount: number;
    bytes: Buffer;
    createdAt: Instant;
  };
  fileRenditions: { fileId: string; size: RenditionSize; page: number; bytes: Buffer };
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
  rates: { companyId: Generated<string>; currency: string; date: string; rate: string };
};
