import { type Dispatch, type SetStateAction, useEffect, useState } from 'react';
import { createId } from '../../../lib/ids';
import type { LocalFile } from '../../../lib/localFile';
import { type Session, useSession } from '../../../lib/session';

/** `id` becomes the message's id, so repeated taps on Send queue one message. */
export type Draft = { id: string; text: string; photo: LocalFile | null };

const draftsBySession = new WeakMap<Session, Record<string, Draft>>();

export function createDraft(): Draft {
  return { id: createId(), text: '', photo: null };
}

/** Like `useState`, but the draft is still there when the user returns to the group. */
export function useDraft(groupId: string): [Draft, Dispatch<SetStateAction<Draft>>] {
  const session = useSession();
  const [draft, setDraft] = useState(() => draftsBySession.get(session)?.[groupId] ?? createDraft());
  useEffect(() => {
    draftsBySession.set(session, { ...draftsBySession.get(session), [groupId]: draft });
  }, [session, groupId, draft]);
  return [draft, setDraft];
}
