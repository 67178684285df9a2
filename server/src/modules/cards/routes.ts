import type { Card, cardEndpoints } from '@parvis/core/api/cards';
import type { CardStatus } from '@parvis/core/rules/cards';
import type { UserScope } from '../../platform/context';
import { ApiError } from '../../platform/errors';
import type { Routes } from '../../platform/http/routeTypes';
import { createCard, topUpCard, updateCard } from './administration';
import { findOwnCard, getCard, listCards } from './cardQueries';
import { requestCardStatus, syncCardStatus } from './freezing';
import { getTransaction, listCardTransactions, listUserTransactions } from './transactionQueries';

async function changeCardStatus(scope: UserScope, id: string, status: CardStatus): Promise<Card> {
  await scope.transact((context) => requestCardStatus(context, id, status));
  if (!(await syncCardStatus(scope, id))) throw new ApiError('card_issuer_unavailable');
  return scope.transact((context) => getCard(context, id));
}

export const cardRoutes: Routes<typeof cardEndpoints> = {
  'GET /me/card': async (context) => ({ card: await findOwnCard(context) }),
  'GET /cards': (context, { query }) => listCards(context, query),
  'POST /cards': async (context, { body }) => getCard(context, await createCard(context, body)),
  'GET /cards/:id': (context, { params }) => getCard(context, params.id),
  'PATCH /cards/:id': async (context, { params, body }) => {
    await updateCard(context, params.id, body);
    return getCard(context, params.id);
  },
  'POST /cards/:id/top-up': async (context, { params, body }) => {
    await topUpCard(context, params.id, body);
    return getCard(context, params.id);
  },
  'POST /cards/:id/freeze': {
    withScope: (scope, { params }) => changeCardStatus(scope, params.id, 'frozen'),
  },
  'POST /cards/:id/unfreeze': {
    withScope: (scope, { params }) => changeCardStatus(scope, params.id, 'active'),
  },
  'GET /cards/:id/transactions': (context, { params, query }) =>
    listCardTransactions(context, params.id, query),
  'GET /card-transactions': (context, { query }) => listUserTransactions(context, context.actor.id, query),
  'GET /card-transactions/:id': (context, { params }) => getTransaction(context, params.id),
};
