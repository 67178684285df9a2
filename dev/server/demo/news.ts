import type { PostStatus, PostType, ReactionKind } from '@parvis/core/rules/news';
import { type Demo, type DemoPeople, setDaysAgo } from './people';
import { drawLampPicture, type LampPalette } from './postImages';

type PersonKey = keyof DemoPeople;

type DemoPost = {
  daysAgo: number;
  type: PostType;
  title: string;
  paragraphs: string[];
  status?: PostStatus;
  picture?: LampPalette & { lampCount: number };
  reactions?: [PersonKey, ReactionKind][];
  comments?: [PersonKey, string][];
  opinions?: [PersonKey, number, string?][];
};

const posts: DemoPost[] = [
  {
    daysAgo: 40,
    type: 'news',
    status: 'archived',
    title: 'The car park is closed next week',
    paragraphs: ['The yard is being resurfaced from Monday to Thursday. Bicycles can go in the loading bay.'],
  },
  {
    daysAgo: 19,
    type: 'news',
    title: 'Welcome to Chloé, our new glassblower',
    paragraphs: [
      'Chloé Nguyen joins Fatou’s team after six years in a crystal works in Lorraine. With her, we can blow our own shades again instead of buying them in.',
      'Come and say hello: the furnace is lit every morning from eight.',
    ],
    reactions: [
      ['workshopLead', 'love'],
      ['assembler', 'like'],
      ['employee', 'love'],
      ['director', 'like'],
    ],
    comments: [['glassblower', 'Thank you all for such a warm first week. Literally.']],
  },
  {
    daysAgo: 11,
    type: 'publication',
    title: 'Our repair guide is ready for proofreading',
    paragraphs: [
      'Every lamp that we sell can be taken apart with one screwdriver, and this guide shows customers how. It covers cables, switches and LED modules for all nine models.',
      'Printed proofs are on the kitchen table. Tell us what is unclear before it goes to press.',
    ],
    picture: { lampCount: 1, wall: '#2f5d50', floor: '#23463c', shade: '#f1ece1' },
    reactions: [
      ['engineer', 'idea'],
      ['salesperson', 'like'],
    ],
    opinions: [
      ['engineer', 4, 'The wiring diagram on page 12 shows the old connector.'],
      ['assembler', 3, 'The photos are too small to see the clips.'],
      ['employee', 5],
    ],
  },
  {
    daysAgo: 5,
    type: 'news',
    title: 'We are lighting the new Confluence library',
    paragraphs: [
      'The city has chosen Atelier Lumen for the reading rooms: 140 pendants and 60 desk lamps, our largest order so far.',
      'Congratulations to Marc, Léa and Inès, who worked on the bid for four months. Production starts in six weeks.',
    ],
    picture: { lampCount: 6, wall: '#7a3f2c', floor: '#5a2d20', shade: '#1f2a44' },
    reactions: [
      ['director', 'love'],
      ['manager', 'love'],
      ['designer', 'like'],
      ['marketer', 'like'],
      ['assembler', 'like'],
    ],
    comments: [
      ['workshopLead', 'Wonderful. We will need a second assembly bench.'],
      ['director', 'Ordered this morning, Fatou. Well done, everyone.'],
    ],
  },
  {
    daysAgo: 1,
    type: 'product',
    title: 'Meet Saône, our first pendant in recycled glass',
    paragraphs: [
      'Saône is blown in our own workshop from bottles collected in Lyon’s restaurants. It comes in amber, moss and smoke, with a brass cap and an LED module that can be replaced.',
      'Three prototypes hang in the showroom. Have a look and give us your opinion: we fix the final range at the end of the month.',
    ],
    picture: { lampCount: 3, wall: '#1f2a44', floor: '#161e32', shade: '#e39b3b' },
    reactions: [
      ['designer', 'love'],
      ['glassblower', 'love'],
      ['marketer', 'love'],
      ['salesperson', 'like'],
      ['engineer', 'idea'],
    ],
    comments: [
      ['salesperson', 'Two hotels have already asked about a wall version.'],
      ['designLead', 'It is on the drawing board, Tomasz. Send me their names.'],
    ],
    opinions: [
      ['salesperson', 5, 'Amber will sell best.'],
      ['marketer', 5],
      ['engineer', 4, 'The cap gets warm after a few hours.'],
      ['assembler', 3, 'Threading the cable takes too long.'],
      ['designer', 5],
    ],
  },
  {
    daysAgo: 0.2,
    type: 'news',
    status: 'draft',
    title: 'New opening hours for the showroom',
    paragraphs: [
      'From next month the showroom also opens on Saturday mornings. Volunteers get the time back during the week.',
    ],
  },
];

async function seedFeedback(
  demo: Demo,
  id: string,
  { daysAgo, reactions = [], comments = [], opinions = [] }: DemoPost,
): Promise<void> {
  const { people } = demo;
  const params = { id };
  for (const [key, kind] of reactions)
    await people[key].call('PUT /posts/:id/reaction', { params, body: { kind } });
  for (const [key, rating, comment] of opinions)
    await people[key].call('PUT /posts/:id/opinion', { params, body: { rating, comment } });
  for (const [index, [key, text]] of comments.entries()) {
    setDaysAgo(demo, daysAgo - 0.1 * (index + 1));
    await people[key].call('POST /posts/:id/comments', { params, body: { text } });
  }
}

export async function seedNews(demo: Demo): Promise<void> {
  const { hr } = demo.people;
  for (const post of posts) {
    const { type, title, paragraphs, status, picture } = post;
    setDaysAgo(demo, post.daysAgo);
    const imageId = picture && (await hr.uploadFile(await drawLampPicture(picture.lampCount, picture)));
    const { id } = await hr.call('POST /posts', {
      body: {
        type,
        title,
        body: paragraphs.join('\n\n'),
        imageId,
        status: status === 'draft' ? 'draft' : 'published',
      },
    });
    await seedFeedback(demo, id, post);
    if (status === 'archived') await hr.call('POST /posts/:id/archive', { params: { id } });
  }
}
