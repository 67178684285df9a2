import { readdirSync, readFileSync } from 'node:fs';
import ts from 'typescript';
import { expect, test } from 'vitest';
import { englishPlurals, french } from '../../mobile/src/locales';

const sourceDirectory = 'mobile/src';
const stringLiterals = new Set<string>();
const translatedKeys = new Set<string>();

function collectStrings(node: ts.Node) {
  if (ts.isStringLiteral(node)) {
    stringLiterals.add(node.text);
    if (ts.isCallExpression(node.parent) && /^(i18n\.)?t$/.test(node.parent.expression.getText()))
      translatedKeys.add(node.text);
  }
  node.forEachChild(collectStrings);
}

for (const path of readdirSync(sourceDirectory, { recursive: true }).filter((name) => /\.tsx?$/.test(name))) {
  collectStrings(
    ts.createSourceFile(
      path,
      readFileSync(`${sourceDirectory}/${path}`, 'utf8'),
      ts.ScriptTarget.Latest,
      true,
    ),
  );
}

/** Removes i18next's plural or context suffix. */
function removeSuffix(key: string) {
  return key.replace(/_[a-z_]+$/, '');
}

function listPlaceholders(text: string) {
  return [...new Set(text.match(/\{\{\w+\}\}/g))].sort().join();
}

test('every translated string has a French text', () => {
  const frenchKeys = Object.keys(french).map(removeSuffix);
  expect([...translatedKeys].filter((key) => !frenchKeys.includes(key))).toEqual([]);
});

test('every translation is used', () => {
  const keysWithoutSuffix = Object.keys({ ...french, ...englishPlurals }).map(removeSuffix);
  expect(keysWithoutSuffix.filter((key) => !stringLiterals.has(key))).toEqual([]);
});

test('every string with a count has a singular in both languages', () => {
  const countKeys = [...stringLiterals].filter((key) => key.includes('{{count}}'));
  expect(
    countKeys.filter((key) => !(key in french && `${key}_one` in french && `${key}_one` in englishPlurals)),
  ).toEqual([]);
});

test('a translation has the placeholders of its key', () => {
  expect(
    Object.entries(french).filter(([key, text]) => listPlaceholders(key) !== listPlaceholders(text)),
  ).toEqual([]);
});

test('no two files translate one key differently', () => {
  const directory = `${sourceDirectory}/locales/fr`;
  const entries = readdirSync(directory).flatMap((name) =>
    Object.entries(JSON.parse(readFileSync(`${directory}/${name}`, 'utf8'))),
  );
  expect(entries.filter(([key, text]) => french[key] !== text)).toEqual([]);
});
