import { getTargetPath, targetTypes } from '@parvis/core/rules/notifications';
import { expect, test } from 'vitest';
import { listScreenPaths } from '../support/screenPaths';

test('every notification target is the path of a screen', async () => {
  const screenPaths = (await listScreenPaths()).map(({ path }) => `/app/${path}`);
  const targetPaths = targetTypes.map((targetType) => getTargetPath({ targetType, targetId: ':id' }));
  expect(targetPaths.filter((path) => !screenPaths.includes(path))).toEqual([]);
});
