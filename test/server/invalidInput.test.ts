import { contract } from '@parvis/core/api/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { invalidValues } from '../support/invalidValues';
import { startSuiteServer } from '../support/suiteServer';
import { accessCases } from './access/cases';

const server = await startSuiteServer();
// Only responses matter here, and the jobs would sweep hundreds of companies each minute.
await server.services.jobQueue.stop();
const requestsPerEndpoint = Number(process.env.FUZZ_REQUESTS ?? 15);

function listSchemaPaths(jsonSchema, path: string[]): string[][] {
  const children = Object.entries({
    ...jsonSchema.properties,
    ...(jsonSchema.items && { 0: jsonSchema.items }),
  });
  const variants = jsonSchema.anyOf ?? jsonSchema.oneOf ?? [];
  return [
    path,
    ...children.flatMap(([name, child]) => listSchemaPaths(child, [...path, name])),
    ...variants.flatMap((variant) => listSchemaPaths(variant, path).slice(1)),
  ];
}

/** Lists every input that the contract declares for `key`, optional and nested ones included. */
function listInputPaths(key: string) {
  const paramPaths = [...key.matchAll(/:(\w+)/g)].map(([, name]) => ['params', name]);
  const schemaParts = ['query', 'body'].filter((part) => contract[key][part] instanceof z.ZodType);
  const toJsonSchema = (part) => z.toJSONSchema(contract[key][part], { io: 'input', unrepresentable: 'any' });
  return [
    ...paramPaths,
    ...schemaParts.flatMap((part) => listSchemaPaths(toJsonSchema(part), [part]).slice(1)),
  ];
}

function replaceAtPath(container, [name, ...rest]: string[], value) {
  const copy = name === '0' ? [container].flat() : { ...container };
  copy[name] = rest.length > 0 ? replaceAtPath(copy[name], rest, value) : value;
  return copy;
}

function createValidRequest(key: string, team) {
  return (
    accessCases[key]?.(team, server) ?? {
      caller: server.anonymous,
      body: { email: team.employee.email, code: '123456' },
    }
  );
}

const keysWithInput = Object.keys(contract).filter((key) => listInputPaths(key).length > 0);

test.each(keysWithInput)('%s answers invalid input without a 500 or another company’s data', async (key) => {
  const [team, otherTeam] = await Promise.all([server.seedTeam(), server.seedTeam()]);
  const { caller, ...validInput } = await createValidRequest(key, team);
  const otherInput = await createValidRequest(key, otherTeam);
  const otherCompanyMarkers = [otherTeam.domain, otherTeam.employee.id, otherTeam.hr.id];

  const paths = listInputPaths(key);
  const otherCompanyValues = paths.map((path) => [
    path,
    path.reduce((value, name) => value?.[name], otherInput),
  ]);
  const sampleSize = paths.every(([part]) => part === 'params') ? 4 : requestsPerEndpoint;
  const sampledValues = fc.sample(fc.tuple(fc.constantFrom(...paths), fc.constantFrom(...invalidValues)), {
    numRuns: sampleSize,
    unbiased: true,
  });

  for (const [path, value] of [...otherCompanyValues, ...sampledValues]) {
    const encodableValue = path[0] === 'params' ? String(value).toWellFormed() : value;
    const response = await caller.sendRequest(key, replaceAtPath(validInput, path, encodableValue));
    const text = await response.text();
    const description = `${path.join('.')} = ${JSON.stringify(value)?.slice(0, 60)}`;
    expect(response.status, description).toBeLessThan(500);
    expect(
      otherCompanyMarkers.filter((marker) => text.includes(marker)),
      description,
    ).toEqual([]);
  }
});
