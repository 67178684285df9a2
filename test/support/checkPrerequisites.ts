import { exitWithError, StartupError } from '@parvis/server/platform/errors';
import { createLocalDatabase, dropLocalDatabase } from '../../dev/server/localDatabase';
import { findChromium } from './chromium';

async function checkPrerequisites() {
  const databaseName = `parvis_test_probe_${process.pid}`;
  await createLocalDatabase(databaseName);
  await dropLocalDatabase(databaseName);
  if (!findChromium())
    throw new StartupError('Chromium was not found. Put chromium on the PATH, or set CHROMIUM_PATH.');
}

await checkPrerequisites().catch(exitWithError);
