import { randomUUID } from 'node:crypto';

import { getPorts, LOOPBACK_ADDRESS } from '../dev/scripts/standIns';
import {
  createDemoSession,
  expect,
  openSignedIn,
  pauseClock,
  test,
  waitForStoredState,
} from './support';
import { SERVER_PORT } from './support/settings';

const MANIKIN_ADDRESS = `${LOOPBACK_ADDRESS}:${getPorts(SERVER_PORT).manikin}`;

function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function pairManikin(page, address) {
  await pressButton(page, 'Connect a manikin');
  await page.getByLabel('Address').fill(address);
  await pressButton(page, 'Connect');
  await expect(page.getByText('Connected', { exact: true })).toBeVisible();
}

async function saveScenario(page, name) {
  await pressButton(page, 'Save scenario');
  await page.getByLabel('Scenario name').fill(name);
  await pressButton(page, 'Save as new');
  await expect(page.getByRole('button', { name: `Options for ${name}` })).toBeVisible();
}

async function openSimulator(page) {
  await openSignedIn(page, await createDemoSession('educator'), '/classes');
  await page.getByRole('button', { name: /Simulator Control/ }).click();
}

test('a connected but silent simulator times out after 3 s', async ({ page }) => {
  await page.clock.install();
  await openSimulator(page);
  await pauseClock(page);
  await pairManikin(page, 'silent.test');
  const timeoutNotice = page.getByText('Simulator did not respond');

  await pressButton(page, 'Send');
  await page.clock.runFor(2999);
  await expect(timeoutNotice).toBeHidden();
  await page.clock.runFor(1);

  await expect(timeoutNotice).toBeVisible();
  await expect(page.getByText('Error', { exact: true })).toBeVisible();

  await pressButton(page, 'Reconnect');
  await expect(page.getByText('Connected', { exact: true })).toBeVisible();
});

test('a scenario is sent over WebSocket, still plays after a reload, and stops', async ({
  page,
}) => {
  await openSimulator(page);
  await pairManikin(page, MANIKIN_ADDRESS);
  // A reused manikin may still be playing.
  await pressButton(page, 'Stop');
  await expect(page.getByText('Nothing is playing')).toBeVisible();
  await page.getByRole('button', { name: /^Heart failure/ }).click();
  await pressButton(page, 'Send');
  await expect(page.getByText('Playing · HR 104 · RR 24')).toBeVisible();

  await page.getByRole('radio', { name: 'Rates' }).click();
  await pressButton(page, 'Increase heart rate');
  await waitForStoredState(page, 'simulator', /heartRate\\":105/);
  await page.reload();
  await expect(page.getByText('1 unsent')).toBeVisible();
  await pressButton(page, 'Send');
  await expect(page.getByText('Playing · HR 105 · RR 24')).toBeVisible();

  await pressButton(page, 'Stop');
  await expect(page.getByText('Nothing is playing')).toBeVisible();
});

test('a scenario is saved, renamed, duplicated and deleted', async ({ page }) => {
  const name = `Exam ${randomUUID().slice(0, 8)}`;
  await openSimulator(page);
  await saveScenario(page, `Draft ${name}`);

  await pressButton(page, `Options for Draft ${name}`);
  await page.getByLabel('Scenario name').fill(name);
  await pressButton(page, 'Rename');
  await pressButton(page, `Options for ${name}`);
  await page.getByRole('button', { name: 'Duplicate' }).click();
  await pressButton(page, `Options for ${name}`);
  await page.getByRole('button', { name: 'Delete' }).click();
  await pressButton(page, 'Delete scenario');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await page.reload();
  await expect(page.getByText(name)).toHaveText([`${name} copy`]);
});

test('without internet a saved scenario is sent, and saving is disabled', async ({ page }) => {
  const name = `Lab ${randomUUID().slice(0, 8)}`;
  await openSimulator(page);
  await page.getByRole('button', { name: /^Asthma attack/ }).click();
  await saveScenario(page, name);
  await waitForStoredState(page, 'simulator', /sourceId\\":\\"[\da-f-]{36}/);

  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await pairManikin(page, 'adult-basic.test');
  await pressButton(page, 'Send');

  await expect(page.getByRole('button', { name: `${name} Playing · HR 112` })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save scenario' })).toBeDisabled();
});
