import { PostgresDialect, PostgresQueryCompiler, type QueryCompiler } from 'kysely';

// Kysely's CamelCasePlugin does the same, but copies the tree of each query and every row.

function memoize(convertName: (name: string) => string): (name: string) => string {
  const convertedByName = new Map<string, string>();
  return (name) => {
    let convertedName = convertedByName.get(name);
    if (convertedName === undefined) convertedByName.set(name, (convertedName = convertName(name)));
    return convertedName;
  };
}

const toSnakeCase = memoize((name) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`));

export const toCamelCase = memoize((name) =>
  name.replace(/_(.)/g, (_match, letter: string) => letter.toUpperCase()),
);

/** Renames the keys of a JSON value at every depth, since `to_json` takes them from column names. */
export function toCamelCaseKeys(value: unknown): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) return value.map(toCamelCaseKeys);
  const result: Record<string, unknown> = {};
  for (const [key, child] of Object.entries(value))
    result[key.includes('_') ? toCamelCase(key) : key] = toCamelCaseKeys(child);
  return result;
}

class SnakeCaseCompiler extends PostgresQueryCompiler {
  protected override sanitizeIdentifier(identifier: string): string {
    return super.sanitizeIdentifier(toSnakeCase(identifier));
  }
}

export class SnakeCaseDialect extends PostgresDialect {
  override createQueryCompiler(): QueryCompiler {
    return new SnakeCaseCompiler();
  }
}
