import type { Group } from '@parvis/core/api/chat';
import { millisecondsPerHour, millisecondsPerMinute } from '@parvis/core/rules/dates';
import sharp from 'sharp';
import { ChatClient } from '../chatClient';
import { type Demo, type DemoPeople, setDaysAgo } from './people';

type PersonKey = keyof DemoPeople;
type DemoMessage = [
  sender: PersonKey,
  body: string,
  options?: { hasPhoto?: true; report?: [PersonKey, string] },
];

/** The first member creates it. Without a `name`, it is a direct conversation. */
type DemoConversation = {
  name?: string;
  kind?: 'open' | 'private';
  members: [PersonKey, PersonKey, ...PersonKey[]];
  threads: { hoursAgo: number; messages: DemoMessage[] }[];
};

const conversations: DemoConversation[] = [
  {
    name: 'Everyone at Lumen',
    kind: 'open',
    members: [
      'hr',
      'director',
      'payrollOfficer',
      'manager',
      'employee',
      'salesperson',
      'marketer',
      'designLead',
      'designer',
      'engineer',
      'workshopLead',
      'assembler',
      'glassblower',
    ],
    threads: [
      {
        hoursAgo: 27,
        messages: [
          ['hr', 'The courtyard gate is being repaired tomorrow. Please use the workshop entrance.'],
          ['employee', 'Can we still get to the bike racks?'],
          ['workshopLead', 'Yes, go through the loading bay.'],
        ],
      },
      {
        hoursAgo: 0.6,
        messages: [
          ['glassblower', 'First amber shades out of the kiln!', { hasPhoto: true }],
          ['employee', 'They look wonderful. Can I borrow one for a client visit?'],
          ['glassblower', 'Of course, I’ll pack one for you.'],
          ['marketer', 'Not before I photograph all three for the catalogue!'],
        ],
      },
    ],
  },
  {
    name: 'Sales team',
    kind: 'private',
    members: ['manager', 'employee', 'salesperson', 'marketer'],
    threads: [
      {
        hoursAgo: 3,
        messages: [
          ['employee', 'The hotel in Annecy signed: 48 pendants for the lobby and the restaurant.'],
          ['manager', 'Well done, Léa! When do they need them?'],
          ['employee', 'In ten weeks. Fatou says the workshop can do it.'],
          ['salesperson', 'Croissants are on you, then.'],
        ],
      },
    ],
  },
  {
    members: ['manager', 'employee'],
    threads: [
      {
        hoursAgo: 25,
        messages: [
          ['manager', 'Do you have ten minutes to go over the Annecy quote?'],
          ['employee', 'Yes, I’ll come by after my call.'],
        ],
      },
    ],
  },
  {
    members: ['payrollOfficer', 'hr'],
    threads: [
      {
        hoursAgo: 5,
        messages: [['payrollOfficer', 'The meal vouchers for this month are ready for you to check.']],
      },
    ],
  },
  {
    name: 'Running club',
    kind: 'open',
    members: ['engineer', 'designer', 'payrollOfficer', 'assembler'],
    threads: [
      {
        hoursAgo: 50,
        messages: [
          ['engineer', 'Two laps of the Tête d’Or at noon on Thursday?'],
          ['designer', 'Count me in, at an easy pace.'],
          [
            'assembler',
            'My cousin sells protein powder, 40 % off if you pay me in cash this week.',
            { report: ['designer', 'Advertising, and not for the first time.'] },
          ],
        ],
      },
    ],
  },
  {
    name: 'Lunch',
    kind: 'open',
    members: ['employee', 'designer', 'salesperson', 'glassblower', 'manager'],
    threads: [
      {
        hoursAgo: 74,
        messages: [
          ['designer', 'A ramen place has opened on rue d’Austerlitz. Who wants to try it?'],
          ['salesperson', 'Me! 12:30 at the gate?'],
          ['employee', 'I’ve booked a table for four.'],
        ],
      },
    ],
  },
];

function drawPendant(x: number, y: number): string {
  return `<g transform="translate(${x} ${y})">
    <circle r="210" fill="url(#glow)"/><path d="M0 -600V-80" stroke="#15110e" stroke-width="5"/>
    <circle r="88" fill="url(#glass)"/><rect x="-20" y="-108" width="40" height="30" rx="5" fill="#a8813c"/></g>`;
}

function drawLampPhoto(): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="640">
    <radialGradient id="glow"><stop stop-color="#ffb347" stop-opacity=".55"/><stop offset="1" stop-color="#ffb347" stop-opacity="0"/></radialGradient>
    <radialGradient id="glass"><stop stop-color="#fff6dc"/><stop offset=".4" stop-color="#ffc562"/><stop offset="1" stop-color="#c8701a"/></radialGradient>
    <rect width="800" height="640" fill="#33281f"/>${drawPendant(190, 290)}${drawPendant(400, 400)}${drawPendant(610, 240)}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

function createConversation({ people }: Demo, { name, kind, members }: DemoConversation): Promise<Group> {
  const creator = people[members[0]];
  if (!name)
    return creator.call('PUT /direct-messages/:userId', { params: { userId: people[members[1]].id } });
  return creator.call('POST /groups', {
    body: { name, kind, memberIds: members.map((key) => people[key].id) },
  });
}

/** The sender has read everything before their own message. */
async function seedMessage(
  { people }: Demo,
  chat: ChatClient,
  groupId: string,
  [senderKey, body, { hasPhoto, report } = {}]: DemoMessage,
): Promise<void> {
  const sender = people[senderKey];
  const mediaId = hasPhoto && (await sender.uploadFile(await drawLampPhoto()));
  const { id, sequence } = await chat.sendMessage(sender, {
    groupId,
    kind: hasPhoto ? 'image' : 'text',
    body,
    mediaId,
  });
  await sender.call('POST /groups/:id/read', { params: { id: groupId }, body: { sequence } });
  if (!report) return;
  const [reporterKey, reason] = report;
  await people[reporterKey].call('POST /messages/:id/report', { params: { id }, body: { reason } });
}

export async function seedChat(demo: Demo): Promise<void> {
  const chat = new ChatClient();
  for (const conversation of conversations) {
    setDaysAgo(demo, 7);
    const group = await createConversation(demo, conversation);
    for (const { hoursAgo, messages } of conversation.threads) {
      for (const [index, message] of messages.entries()) {
        demo.server.clock.setTime(
          new Date(Date.now() - hoursAgo * millisecondsPerHour + index * 3 * millisecondsPerMinute),
        );
        await seedMessage(demo, chat, group.id, message);
      }
    }
  }
  chat.closeSockets();
}
