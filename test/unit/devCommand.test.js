import assert from 'node:assert/strict';
import { createServer } from 'node:net';
import { test } from 'node:test';
import { execa } from 'execa';
import { listen } from '../../dev/stack/command.js';
import { inProject } from '../../dev/stack/paths.js';
import { findFreePorts } from '../runner/testStack.js';

/** With nothing on its PATH, the command can get no further than its checks. */
async function complaintAbout(port) {
  const args = [inProject('dev/start.js'), '--port', String(port)];
  const { exitCode, stderr } = await execa(process.execPath, args, {
    reject: false,
    env: { PATH: '' },
  });
  assert.equal(exitCode, 1);
  return stderr;
}

test('the dev command names a busy port', async (t) => {
  const ports = await findFreePorts();
  const squatter = createServer();
  await listen(squatter, ports.firestore);
  t.after(() => squatter.close());
  assert.match(
    await complaintAbout(ports.app),
    new RegExp(`^Port ${ports.firestore} \\(firestore\\) is in use`),
  );
});

test('the dev command names a missing prerequisite', async () => {
  const ports = await findFreePorts();
  assert.match(await complaintAbout(ports.app), /^The Firebase CLI is missing/);
});

test('the dev command refuses what is not a port', async () => {
  assert.match(await complaintAbout('eighty'), /^--port takes a number/);
});
