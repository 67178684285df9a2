import type { TFunction } from 'i18next';
import type { LocalMessage } from '../../services/chatMessages';

/** Returns the text of `message`, or what stands for it when it has none. */
export function describeMessage({ deletedBy, kind, body }: LocalMessage, t: TFunction): string {
  if (deletedBy) return deletedBy === 'hr' ? t('Message removed by HR') : t('Message deleted');
  if (body !== '') return body;
  return kind === 'audio' ? t('Voice note') : t('Photo');
}
