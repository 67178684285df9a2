import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  archivePost,
  createComment,
  createNumberedPosts,
  createPost,
  getPost,
  setOpinion,
} from '../support/news';
import { countQueries } from '../support/queryCount';
import { startSuiteServer } from '../support/suiteServer';
import { openTestSocket } from '../support/testServer';

const server = await startSuiteServer();
// These tests run the jobs themselves.
await server.services.jobQueue.stop();

async function listTitles(viewer, query = {}) {
  return (await viewer.call('GET /posts', { query })).items.map(({ title }) => title);
}

function publishPost(hr, { id }) {
  return hr.call('POST /posts/:id/publish', { params: { id } });
}

function setReaction(user, { id }, kind) {
  return user.call('PUT /posts/:id/reaction', { params: { id }, body: { kind } });
}

function deleteComment(user, { id, postId }) {
  return user.call('DELETE /posts/:id/comments/:commentId', { params: { id: postId, commentId: id } });
}

describe('the feed', () => {
  test('is ordered by publication, not by creation', async () => {
    const { hr, employee } = await server.seedTeam();
    const draft = await createPost(hr, { title: 'Drafted first', status: 'draft' });
    await createPost(hr, { title: 'Published first' });
    await publishPost(hr, draft);
    expect(await listTitles(employee)).toEqual(['Drafted first', 'Published first']);
  });

  test('keeps an edited post at its position', async () => {
    const { hr, employee } = await server.seedTeam();
    const { id } = await createPost(hr);
    await createPost(hr, { title: 'Newer' });
    await hr.call('PATCH /posts/:id', { params: { id }, body: { title: 'Edited' } });
    expect(await listTitles(employee)).toEqual(['Newer', 'Edited']);
  });

  test('omits drafts and archived posts', async () => {
    const { hr } = await server.seedTeam();
    await createPost(hr, { status: 'draft' });
    await archivePost(hr, await createPost(hr));
    expect(await listTitles(hr)).toEqual([]);
  });

  test.each(['draft', 'archived'])('of status %s is forbidden to an employee', async (status) => {
    const { employee } = await server.seedTeam();
    await expect(listTitles(employee, { status })).rejects.toMatchObject({ status: 403 });
  });

  test('is searched by title and body, ignoring case and accents', async () => {
    const { hr, employee } = await server.seedTeam();
    await createPost(hr, { title: 'Fête d’été', body: 'Au bord du Rhône' });
    await createPost(hr);
    expect(await listTitles(employee, { q: 'RHONE fete' })).toEqual(['Fête d’été']);
  });

  test('continues from the cursor that Home returns', async () => {
    const { hr, employee } = await server.seedTeam();
    await createNumberedPosts(hr, 12);
    const { feed } = await employee.call('GET /home');
    expect(await listTitles(employee, { cursor: feed.nextCursor })).toEqual(['Post 2', 'Post 1']);
  });

  test.each(['GET /home', 'GET /posts'])('%s sends as many queries for ten posts as for one', async (key) => {
    const { hr, employee } = await server.seedTeam();
    await createPost(hr);
    const expectedCount = await countQueries(() => employee.call(key));
    await createNumberedPosts(hr, 9);
    expect(await countQueries(() => employee.call(key))).toBe(expectedCount);
  });
});

describe('publishing', () => {
  async function createLargeTeam() {
    const team = await server.seedTeam();
    await server.runSql(
      team,
      `insert into users (name, email, search_text) select n, n || '@large.example', n from generate_series(1, 1200) as n`,
    );
    return team;
  }

  async function countNotifications(team) {
    const [counts] = await server.runSql(
      team,
      'select count(*) as row_count, count(distinct user_id) as user_count from notifications',
    );
    return counts;
  }

  test('responds before any notification is written', async () => {
    const team = await createLargeTeam();
    await createPost(team.hr);
    expect(await countNotifications(team)).toMatchObject({ rowCount: 0 });
  });

  test('notifies everyone but the author once, across several batches', async () => {
    const team = await createLargeTeam();
    await createPost(team.hr);
    await Promise.all([server.runJobs(team), server.runJobs(team)]);
    expect(await countNotifications(team)).toEqual({ rowCount: 1204, userCount: 1204 });
  });

  test('does not tell an employee’s device to refetch the feed', async () => {
    const team = await server.seedTeam();
    const socket = await openTestSocket(team.employee);
    await createPost(team.hr);
    await server.runJobs(team);
    await expect.poll(() => socket.events.map(([name]) => name)).toEqual(['notification:new']);
  });

  test('an archived post again keeps its publication time', async () => {
    const { hr } = await server.seedTeam();
    const post = await createPost(hr);
    expect(await publishPost(hr, await archivePost(hr, post))).toMatchObject({
      status: 'published',
      publishedAt: post.publishedAt,
    });
  });

  test('an archived post again sends no second notification', async () => {
    const team = await server.seedTeam();
    await publishPost(team.hr, await archivePost(team.hr, await createPost(team.hr)));
    await server.runJobs(team);
    expect((await team.employee.call('GET /notifications')).items).toHaveLength(1);
  });

  test('makes a post undeletable', async () => {
    const { hr } = await server.seedTeam();
    const { id } = await createPost(hr);
    await expect(hr.call('DELETE /posts/:id', { params: { id } })).rejects.toMatchObject({
      code: 'post_not_draft',
    });
  });
});

describe('a reaction', () => {
  test('replaces the same user’s previous one', async () => {
    const { hr, employee } = await server.seedTeam();
    const post = await setReaction(employee, await createPost(hr), 'like');
    expect(await setReaction(employee, post, 'love')).toMatchObject({
      myReaction: 'love',
      reactionCounts: { like: 0, love: 1, idea: 0 },
    });
  });

  test('can be removed', async () => {
    const { hr, employee } = await server.seedTeam();
    const { id } = await setReaction(employee, await createPost(hr), 'idea');
    expect(await employee.call('DELETE /posts/:id/reaction', { params: { id } })).toMatchObject({
      myReaction: null,
      reactionCounts: { idea: 0 },
    });
  });

  test('is counted once for each user under concurrent requests', async () => {
    const { hr, employee, colleague, manager } = await server.seedTeam();
    const post = await createPost(hr);
    const users = [employee, colleague, manager];
    await Promise.all([...users, ...users, ...users].map((user) => setReaction(user, post, 'like')));
    expect((await getPost(hr, post)).reactionCounts.like).toBe(3);
  });

  test('to an archived post is a 404', async () => {
    const { hr, employee } = await server.seedTeam();
    const post = await archivePost(hr, await createPost(hr));
    await expect(setReaction(employee, post, 'like')).rejects.toMatchObject({ status: 404 });
  });
});

describe('an opinion', () => {
  test('replaces the same user’s previous one in the average', async () => {
    const { hr, employee, colleague } = await server.seedTeam();
    const post = await createPost(hr, { type: 'product' });
    await setOpinion(colleague, post, 4);
    await setOpinion(employee, post, 1);
    expect(await setOpinion(employee, post, 5)).toMatchObject({ opinionCount: 2, averageRating: 4.5 });
  });

  test('shows a colleague only the average', async () => {
    const { hr, employee, colleague } = await server.seedTeam();
    const post = await setOpinion(employee, await createPost(hr, { type: 'publication' }), 2, 'Too long');
    expect(await getPost(colleague, post)).toMatchObject({
      averageRating: 2,
      ratingCounts: null,
      myOpinion: null,
    });
  });

  test('shows HR its comment', async () => {
    const { hr, employee } = await server.seedTeam();
    const { id } = await setOpinion(employee, await createPost(hr, { type: 'publication' }), 2, 'Too long');
    expect((await hr.call('GET /posts/:id/opinions', { params: { id } })).items).toMatchObject([
      { userId: employee.id, rating: 2, comment: 'Too long' },
    ]);
  });

  test('is refused on a news post', async () => {
    const { hr, employee } = await server.seedTeam();
    await expect(setOpinion(employee, await createPost(hr), 3)).rejects.toMatchObject({
      code: 'post_takes_no_opinion',
    });
  });

  test.each([0, 6, 2.5])('with rating %d is refused', async (rating) => {
    const { hr, employee } = await server.seedTeam();
    await expect(
      setOpinion(employee, await createPost(hr, { type: 'product' }), rating),
    ).rejects.toMatchObject({ status: 422 });
  });
});

describe('a comment', () => {
  test('is limited to 1,000 code points', async () => {
    const { hr, employee } = await server.seedTeam();
    const post = await createPost(hr);
    await createComment(employee, post, { text: '😀'.repeat(1000) });
    await expect(createComment(employee, post, { text: '😀'.repeat(1001) })).rejects.toMatchObject({
      code: 'text_too_long',
    });
  });

  test('sent twice with one id is stored once', async () => {
    const { hr, employee } = await server.seedTeam();
    const post = await createPost(hr);
    const id = randomUUID();
    await Promise.all([createComment(employee, post, { id }), createComment(employee, post, { id })]);
    expect((await getPost(employee, post)).commentCount).toBe(1);
  });

  test.each(['employee', 'hr'])('of the employee can be deleted by %s', async (deleter) => {
    const team = await server.seedTeam();
    const post = await createPost(team.hr);
    await deleteComment(team[deleter], await createComment(team.employee, post));
    expect((await getPost(team.employee, post)).commentCount).toBe(0);
  });

  test('deleted by HR leaves an audit entry', async () => {
    const { hr, employee } = await server.seedTeam();
    await deleteComment(hr, await createComment(employee, await createPost(hr)));
    expect(
      await server.runSql(hr, `select user_id from audit_entries where action = 'content_removed'`),
    ).toEqual([{ userId: employee.id }]);
  });
});
