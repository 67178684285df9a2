import accountPlurals from './en/account.json';
import advancesPlurals from './en/advances.json';
import benefitsPlurals from './en/benefits.json';
import chatPlurals from './en/chat.json';
import eventsPlurals from './en/events.json';
import expensesPlurals from './en/expenses.json';
import importsPlurals from './en/imports.json';
import insightsPlurals from './en/insights.json';
import leaversPlurals from './en/leavers.json';
import moderationPlurals from './en/moderation.json';
import newsPlurals from './en/news.json';
import payoutsPlurals from './en/payouts.json';
import peoplePlurals from './en/people.json';
import poolsPlurals from './en/pools.json';
import ridesPlurals from './en/rides.json';
import surveysPlurals from './en/surveys.json';
import account from './fr/account.json';
import advances from './fr/advances.json';
import approvals from './fr/approvals.json';
import audit from './fr/audit.json';
import benefits from './fr/benefits.json';
import cards from './fr/cards.json';
import chat from './fr/chat.json';
import common from './fr/common.json';
import company from './fr/company.json';
import deals from './fr/deals.json';
import events from './fr/events.json';
import expenses from './fr/expenses.json';
import imports from './fr/imports.json';
import insights from './fr/insights.json';
import leavers from './fr/leavers.json';
import moderation from './fr/moderation.json';
import news from './fr/news.json';
import overview from './fr/overview.json';
import payouts from './fr/payouts.json';
import people from './fr/people.json';
import pools from './fr/pools.json';
import privacy from './fr/privacy.json';
import rides from './fr/rides.json';
import settings from './fr/settings.json';
import surveys from './fr/surveys.json';

/** A key is its own English text, so English needs only the singular of each `{{count}}` key. */
export const englishPlurals = {
  ...accountPlurals,
  ...expensesPlurals,
  ...newsPlurals,
  ...surveysPlurals,
  ...eventsPlurals,
  ...chatPlurals,
  ...poolsPlurals,
  ...ridesPlurals,
  ...benefitsPlurals,
  ...advancesPlurals,
  ...moderationPlurals,
  ...importsPlurals,
  ...peoplePlurals,
  ...payoutsPlurals,
  ...insightsPlurals,
  ...leaversPlurals,
};

export const french = {
  ...account,
  ...approvals,
  ...common,
  ...expenses,
  ...overview,
  ...news,
  ...company,
  ...surveys,
  ...events,
  ...chat,
  ...deals,
  ...pools,
  ...rides,
  ...cards,
  ...benefits,
  ...advances,
  ...moderation,
  ...imports,
  ...audit,
  ...people,
  ...settings,
  ...payouts,
  ...insights,
  ...privacy,
  ...leavers,
};
