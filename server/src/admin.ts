import { parseArgs } from 'node:util';
import { addCompany, type NewCompany, newCompanySchema } from './modules/onboarding/companies';
import { migrateDatabase } from './platform/database/migrations';
import { createPool } from './platform/database/pool';
import { createDatabase } from './platform/database/queryBuilder';
import { ApiError, exitWithError, StartupError } from './platform/errors';
import { loadEnvironment, parseDatabaseUrl } from './platform/settings';
import { parseInput } from './platform/validation';

const usage = `Usage: npm run admin -- add-company --name NAME --domain DOMAIN --currency EUR
  --time-zone Europe/Paris --hr-name NAME --hr-email ADDRESS [--euro-rate UNITS_PER_EURO]`;

const optionNameByField: Record<string, string> = {
  name: 'name',
  domain: 'domain',
  currency: 'currency',
  timeZone: 'time-zone',
  hrName: 'hr-name',
  hrEmail: 'hr-email',
  euroRate: 'euro-rate',
} satisfies Record<keyof NewCompany, string>;

function parseCommandLine(): NewCompany {
  try {
    const options = Object.fromEntries(
      Object.values(optionNameByField).map((name) => [name, { type: 'string' as const }]),
    );
    const { positionals, values } = parseArgs({ options, allowPositionals: true });
    if (positionals.join(' ') !== 'add-company')
      throw new Error(`Expected the command add-company, received "${positionals.join(' ')}"`);
    const fields = Object.entries(optionNameByField).map(([field, name]) => [field, values[name]]);
    return parseInput(newCompanySchema, Object.fromEntries(fields), 'en');
  } catch (error) {
    const optionName = error instanceof ApiError && optionNameByField[error.details?.field ?? ''];
    const prefix = optionName ? `Missing or invalid --${optionName}. ` : '';
    throw new StartupError(`${prefix}${(error as Error).message}\n\n${usage}`);
  }
}

async function runCommand(): Promise<void> {
  const company = parseCommandLine();
  const database = createDatabase(await createPool(parseDatabaseUrl(loadEnvironment())));
  await migrateDatabase(database);
  await addCompany(database, company);
  await database.destroy();
  console.log(`Created ${company.name}. ${company.hrEmail} can now sign in.`);
}

await runCommand().catch(exitWithError);
