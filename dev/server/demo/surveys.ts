import type { NewSurvey } from '@parvis/core/api/surveys';
import type { AnswerValue } from '@parvis/core/rules/surveys';
import { getLyonInstant } from './localTime';
import { type Demo, type DemoPeople, setDaysAgo } from './people';

type DemoSurvey = Omit<NewSurvey, 'opensAt' | 'closesAt'> & {
  opensInDays: number;
  closesInDays: number;
  /** Each person's values, in the order of the questions. A survey without them stays a draft. */
  submissions?: [keyof DemoPeople, ...AnswerValue[]][];
};

const surveys: DemoSurvey[] = [
  {
    title: 'Getting to work',
    description: 'Your answers set the size of the new bicycle shelter.',
    anonymous: false,
    opensInDays: -24,
    closesInDays: -10,
    questions: [
      {
        kind: 'single',
        label: 'How do you usually come to work?',
        options: ['Bicycle', 'Metro or tram', 'Car', 'On foot'],
        required: true,
      },
      { kind: 'text', label: 'What would make your journey easier?', options: [], required: false },
    ],
    submissions: [
      ['employee', 'Bicycle', 'Somewhere dry to leave a rain jacket.'],
      ['manager', 'Car', 'A charging point in the courtyard.'],
      ['hr', 'Metro or tram'],
      ['designer', 'Bicycle'],
      ['engineer', 'Bicycle', 'A shared pump and a few tools.'],
      ['assembler', 'Metro or tram'],
      ['glassblower', 'On foot'],
      ['workshopLead', 'Car'],
    ],
  },
  {
    title: 'How is work going this quarter?',
    description: 'Four questions, two minutes. We will discuss the results at the all-hands breakfast.',
    anonymous: true,
    opensInDays: -5,
    closesInDays: 7,
    questions: [
      { kind: 'scale', label: 'How satisfied are you at work at the moment?', options: [], required: true },
      {
        kind: 'single',
        label: 'How is your workload?',
        options: ['About right', 'Too light', 'Too heavy'],
        required: true,
      },
      {
        kind: 'multi',
        label: 'Where should we invest first?',
        options: ['Training', 'Tools and machines', 'Quiet spaces', 'Flexible hours'],
        required: true,
      },
      { kind: 'text', label: 'What is one thing you would change?', options: [], required: false },
    ],
    submissions: [
      ['designer', 4, 'About right', ['Training', 'Quiet spaces'], 'One morning a week without meetings.'],
      [
        'assembler',
        3,
        'Too heavy',
        ['Tools and machines'],
        'Ask the workshop before promising a delivery date.',
      ],
      ['salesperson', 5, 'About right', ['Training'], 'More days spent with another team.'],
      [
        'glassblower',
        4,
        'Too heavy',
        ['Tools and machines', 'Flexible hours'],
        'An earlier start in summer.',
      ],
      ['engineer', 4, 'About right', ['Training', 'Tools and machines'], 'A proper coffee machine upstairs.'],
      ['marketer', 5, 'About right', ['Flexible hours']],
    ],
  },
  {
    title: 'Our next team outing',
    anonymous: false,
    opensInDays: 0,
    closesInDays: 21,
    questions: [
      {
        kind: 'single',
        label: 'Where would you like to go?',
        options: ['Lake Annecy', 'The Beaujolais vineyards', 'Hiking in the Vercors'],
        required: true,
      },
      {
        kind: 'multi',
        label: 'Which days suit you?',
        options: ['Thursday', 'Friday', 'Saturday'],
        required: true,
      },
    ],
  },
];

async function seedSurvey(
  demo: Demo,
  { opensInDays, closesInDays, submissions, ...fields }: DemoSurvey,
): Promise<void> {
  const { people } = demo;
  setDaysAgo(demo, -opensInDays);
  const body = {
    ...fields,
    opensAt: getLyonInstant(opensInDays, '09:00'),
    closesAt: getLyonInstant(closesInDays, '18:00'),
  };
  const { id, questions } = await people.hr.call('POST /surveys', { body });
  if (!submissions) return;

  demo.server.clock.setTime(body.opensAt);
  await people.hr.call('POST /surveys/:id/open', { params: { id } });
  for (const [person, ...values] of submissions) {
    const answers = questions.map((question, index) => ({
      questionId: question.id,
      value: values[index] ?? null,
    }));
    await people[person].call('POST /surveys/:id/answers', { params: { id }, body: { answers } });
  }
}

export async function seedSurveys(demo: Demo): Promise<void> {
  for (const survey of surveys) await seedSurvey(demo, survey);
}
