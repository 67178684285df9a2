import formBody from '@fastify/formbody';
import escapeHtml from 'escape-html';
import Fastify, { type FastifyInstance } from 'fastify';
import { demoLogins } from '../demo/people';
import { extractCode, type InboxMessage } from '../fakes/inbox';
import type { LocalServer } from '../localServer';
import { cardSection } from './cardSection';
import { paymentSection } from './paymentSection';

const sections = [cardSection, paymentSection];

const styleSheet = `
  body { font: 14px/1.5 system-ui, sans-serif; color: #111827; margin: 0 auto; max-width: 640px; overflow-wrap: anywhere }
  section { border: 1px solid #E2E4E9; border-radius: 16px; margin: 16px; padding: 0 16px 16px }
  iframe { border: 0; width: 100%; height: 320px }
  td { padding-right: 16px }
  input, select, button { font: inherit; min-height: 36px; margin: 4px 4px 4px 0 }
  code { user-select: all; color: #375DFB }
  p > code { font-size: 24px; font-weight: 700 }`;

function renderPage(body: string): string {
  return `<!doctype html><html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width">
    <link rel="icon" href="data:,"><title>Parvis dev panel</title><style>${styleSheet}</style>${body}</html>`;
}

function renderMessage(message: InboxMessage): string {
  const code = extractCode(message);
  return `<p><b>${message.channel} to ${escapeHtml(message.to)}</b><br>${code ? `<code>${code}</code>` : escapeHtml(message.subject)}</p>`;
}

function renderInbox({ inbox }: LocalServer): string {
  const newestFirst = inbox.messages.toReversed();
  const messages = [
    ...newestFirst.filter(extractCode).slice(0, 3),
    ...newestFirst.filter((message) => !extractCode(message)).slice(0, 10),
  ];
  return `<meta http-equiv="refresh" content="2">${messages.map(renderMessage).join('') || 'Nothing has been sent yet.'}`;
}

function renderPanel(appUrl: string): string {
  const loginRows = demoLogins.map(
    ({ role, email }) => `<tr><td>${role}</td><td><code>${email}</code></td></tr>`,
  );
  return `
    <section><h2>Logins for <a href="${appUrl}" target="_blank">Parvis</a></h2><table>${loginRows.join('')}</table></section>
    <section><h2>Codes and mail</h2><iframe title="Inbox" src="/inbox"></iframe></section>`;
}

async function renderSections(server: LocalServer): Promise<string> {
  const forms = sections.map(
    async ({ title, renderFields }, index) => `<section><h2>${title}</h2>
      <form method="post" action="/sections/${index}" target="result${index}">${await renderFields(server)}</form>
      <iframe title="Result" name="result${index}" style="height: 48px"></iframe></section>`,
  );
  return (await Promise.all(forms)).join('');
}

export function createPanelServer(server: LocalServer, appUrl: string): FastifyInstance {
  const app = Fastify({ forceCloseConnections: true });
  app.register(formBody);
  app.get('/', async (_request, reply) =>
    reply.type('text/html').send(renderPage(renderPanel(appUrl) + (await renderSections(server)))),
  );
  for (const [index, { handleSubmit }] of sections.entries()) {
    app.post<{ Body: Record<string, string> }>(`/sections/${index}`, async (request, reply) =>
      reply.type('text/html').send(renderPage(escapeHtml(await handleSubmit(server, request.body)))),
    );
  }
  app.get('/inbox', (_request, reply) => reply.type('text/html').send(renderPage(renderInbox(server))));
  return app;
}
