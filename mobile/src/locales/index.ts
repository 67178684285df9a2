import accountPlurals from './en/account.json';
import expensesPlurals from './en/expenses.json';
import account from './fr/account.json';
import approvals from './fr/approvals.json';
import common from './fr/common.json';
import expenses from './fr/expenses.json';
import overview from './fr/overview.json';

/** A key is its own English text, so English needs only the singular of each `{{count}}` key. */
export const englishPlurals = { ...accountPlurals, ...expensesPlurals };

export const french = { ...account, ...approvals, ...common, ...expenses, ...overview };
