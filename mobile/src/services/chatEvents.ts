import type { GroupSummary, Message, ReadMarker } from '@parvis/core/api/chat';
import type { Page } from '@parvis/core/api/schemas';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type { Session } from '../lib/session';
import { receiveMessage } from './chatCache';

type GroupPages = InfiniteData<Page<GroupSummary>>;

const groupLists = { queryKey: ['GET /groups'] };

function findListedGroup(queryClient: QueryClient, groupId: string): GroupSummary | undefined {
  return queryClient
    .getQueriesData<GroupPages>({ ...groupLists, type: 'active' })
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap(({ items }) => items)
    .find(({ id }) => id === groupId);
}

async function refetchGroupLists(queryClient: QueryClient): Promise<void> {
  // A fetch in flight may predate the event, so this waits for it and then starts another.
  if (queryClient.isFetching(groupLists))
    await queryClient.invalidateQueries(groupLists, { cancelRefetch: false });
  await queryClient.invalidateQueries(groupLists, { cancelRefetch: false });
}

/** Updates the lists in place, so a message does not cost one request for each connected member. */
function replaceListedGroup(queryClient: QueryClient, group: GroupSummary): void {
  function replaceInPage(page: Page<GroupSummary>): Page<GroupSummary> {
    return { ...page, items: page.items.map((item) => (item.id === group.id ? group : item)) };
  }
  queryClient.setQueriesData<GroupPages>(
    groupLists,
    (list) => list && { ...list, pages: list.pages.map(replaceInPage) },
  );
  if (queryClient.isFetching(groupLists)) void refetchGroupLists(queryClient);
}

/** Applies chat events to the histories and the lists of groups. Returns a function that unsubscribes. */
export function subscribeToChatEvents({ socket, queryClient, user }: Session): () => void {
  function handleNewMessage(message: Message): void {
    receiveMessage(queryClient, message);
    const group = findListedGroup(queryClient, message.groupId);
    const listedSequence = group?.lastMessage?.sequence ?? 0;
    if (message.sequence <= listedSequence) return;
    if (group?.revision !== message.revision - 1) return void refetchGroupLists(queryClient);
    replaceListedGroup(queryClient, {
      ...group,
      revision: message.revision,
      lastMessage: message,
      lastActivityAt: message.sentAt,
      unreadCount: group.unreadCount + (message.userId === user.id ? 0 : 1),
    });
  }

  function handleDeletedMessage(message: Message): void {
    receiveMessage(queryClient, message);
    void refetchGroupLists(queryClient);
  }

  function handleRead({ groupId, sequence }: ReadMarker): void {
    const group = findListedGroup(queryClient, groupId);
    if (group?.lastMessage?.sequence !== sequence) return void refetchGroupLists(queryClient);
    replaceListedGroup(queryClient, { ...group, readSequence: sequence, unreadCount: 0 });
  }

  socket
    .on('message:new', handleNewMessage)
    .on('message:deleted', handleDeletedMessage)
    .on('group:read', handleRead);
  return () => {
    socket
      .off('message:new', handleNewMessage)
      .off('message:deleted', handleDeletedMessage)
      .off('group:read', handleRead);
    // The lists miss events from here on, so their next use must refetch them.
    void queryClient.invalidateQueries({ ...groupLists, refetchType: 'none' });
  };
}
