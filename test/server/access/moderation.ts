import { createReportedMessage } from '../../support/moderation';
import type { Team } from '../../support/testServer';
import type { AccessCases } from './accessCase';

async function createDecisionCase(team: Team) {
  return { scope: 'privateRecord', caller: team.hr, params: { id: (await createReportedMessage(team)).id } };
}

export const moderationCases: AccessCases = {
  'GET /moderation': async (team) => ({
    scope: 'privateList',
    caller: team.hr,
    marker: (await createReportedMessage(team)).id,
  }),
  'POST /moderation/messages/:id/dismiss': createDecisionCase,
  'POST /moderation/messages/:id/remove': createDecisionCase,
};
