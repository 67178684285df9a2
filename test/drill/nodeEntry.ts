import { runServer } from '@parvis/server/runServer';
import Fastify from 'fastify';

// An entry point like an operator's: its providers live in another process, so they outlast a killed node.

await runServer({
  paymentProvider: {
    async createCharge(charge, signal) {
      const headers = { 'content-type': 'application/json' };
      const response = await fetch(process.env.PAYMENT_URL, {
        method: 'POST',
        headers,
        body: JSON.stringify(charge),
        signal,
      });
      return response.json();
    },
  },
  cardIssuer: {
    connect(ledger) {
      const webhook = Fastify();
      webhook.setErrorHandler((_error, _request, reply) => reply.status(503).send({}));
      webhook.post('/', async ({ body: { card, event } }) => {
        await ledger.reportEvent(card, { ...event, at: new Date(event.at) });
        return {};
      });
      void webhook.listen({ host: '127.0.0.1', port: Number(process.env.WEBHOOK_PORT) });
    },
  },
});
