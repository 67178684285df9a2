import type { NewCompany } from '@parvis/server/modules/onboarding/companies';

/** The company that the tests, the drill and the benchmark create. */
export function describeSampleCompany(domain: string): NewCompany {
  return {
    name: 'Acme',
    domain,
    currency: 'EUR',
    timeZone: 'Europe/Paris',
    hrName: 'Hanna Reyes',
    hrEmail: `hr@${domain}`,
  };
}
