import { expect, test } from 'vitest';
import { startSuiteServer } from '../support/suiteServer';

const server = await startSuiteServer();

async function searchNames(user, q) {
  return (await user.call('GET /users', { query: { q } })).items.map(({ name }) => name);
}

test.each([
  ['Marie-Charlotte Vandenberghe', 'charl'],
  ['Marie-Charlotte Vandenberghe', 'van marie-c'],
  ['Siobhán O’Neill', 'neill'],
  ['Siobhán O’Neill', "o'ne"],
  ['Sam (C++)', '(c++'],
  ['田中太郎', '太郎'],
])('%s is found by "%s"', async (name, search) => {
  const { employee, addUser } = await server.seedTeam();
  await addUser(name);
  expect(await searchNames(employee, search)).toEqual([name]);
});

test('the middle of a word does not match', async () => {
  const { employee, addUser } = await server.seedTeam();
  await addUser('Anna Reyes');
  expect(await searchNames(employee, 'anna reyes')).toEqual(['Anna Reyes']);
});

test('a renamed person is found only by the new name', async () => {
  const { employee, hr } = await server.seedTeam();
  await hr.call('PATCH /users/:id', { params: { id: employee.id }, body: { name: 'Emma Rossi' } });
  expect(await searchNames(hr, 'rossi')).toEqual(['Emma Rossi']);
  expect(await server.runSql(hr, `select from user_search_words where word = 'laurent'`)).toEqual([]);
});

test('two words that each match hundreds of people find the one who has both', async () => {
  const { hr, addUser } = await server.seedTeam();
  await server.runSql(
    hr,
    `insert into users (name, email, search_text)
     select word, word || n, word from unnest('{marie,martin}'::text[]) as word, generate_series(1, 300) as n`,
  );
  await addUser('Marie Martin');
  expect(await searchNames(hr, 'marie martin')).toEqual(['Marie Martin']);
});
