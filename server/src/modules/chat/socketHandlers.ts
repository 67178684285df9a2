import { type JoinResult, type Message, newMessageSchema } from '@parvis/core/api/chat';
import { idSchema } from '@parvis/core/api/schemas';
import type { Services } from '../../platform/context';
import { RateLimitError } from '../../platform/errors';
import { toApiError } from '../../platform/http/errorHandler';
import type { UserSocket } from '../../platform/realtime/socketServer';
import { parseInput } from '../../platform/validation';
import { getReadableGroup } from './groupAccess';
import { sendMessage } from './sending';

const maxQueuedTasks = 2000;

type TaskQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs one socket's tasks one at a time, which keeps their order and uses one database connection. */
function createTaskQueue(): TaskQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  let queuedTaskCount = 0;
  return (task) => {
    if (queuedTaskCount >= maxQueuedTasks) throw new RateLimitError(60);
    queuedTaskCount += 1;
    const result = lastTask.then(task).finally(() => {
      queuedTaskCount -= 1;
    });
    lastTask = Promise.allSettled([result]);
    return result;
  };
}

/** `eventArguments` is untrusted: the payload, the acknowledgement callback or both may be missing. */
async function answerEvent(
  { data }: UserSocket,
  eventArguments: unknown[],
  handlePayload: (payload: unknown) => Promise<unknown>,
): Promise<void> {
  const result = await handlePayload(eventArguments[0]).catch((error: unknown) =>
    toApiError(error, data.scope.services.logger).toBody(data.language),
  );
  const acknowledge = eventArguments.at(-1);
  if (typeof acknowledge === 'function') (acknowledge as (result: unknown) => void)(result);
}

function handleConnection(socket: UserSocket): void {
  const { scope, language } = socket.data;
  const enqueueTask = createTaskQueue();

  async function handleJoin(payload: unknown): Promise<JoinResult> {
    const groupId = parseInput(idSchema, payload, language);
    const { revision } = await enqueueTask(() =>
      scope.transact((context) => getReadableGroup(context, groupId)),
    );
    return { groupId, revision };
  }

  async function handleSend(payload: unknown): Promise<Message> {
    const newMessage = parseInput(newMessageSchema, payload, language);
    return enqueueTask(() => scope.transact((context) => sendMessage(context, newMessage)));
  }

  socket.on('join', (...eventArguments) => void answerEvent(socket, eventArguments, handleJoin));
  socket.on('message:send', (...eventArguments) => void answerEvent(socket, eventArguments, handleSend));
}

export function registerChatHandlers(services: Services): void {
  services.sockets.on('connection', handleConnection);
}
