import { expect } from '@playwright/test';

import { getText, openApp, tapControl, test } from './support/preview';
import { downloadFile, printSharedDocument } from './support/sharedDocument';
import { addRoom, createJob, fillForm, signQuote } from './support/steps';

test('a manually entered job survives a reload and is shared with the network off', async ({
  page,
  context,
}) => {
  await openApp(page);
  await createJob(page, { 'Customer name': 'Lena Hartmann', Distance: '80' });
  await addRoom(page, 'Bedroom', { 'Double bed': 1, '2-door wardrobe': 1 });

  await page.reload();
  await getText(page, 'Lena Hartmann').waitFor();
  await context.setOffline(true);
  await tapControl(page, /^Lena Hartmann/);
  await tapControl(page, 'Quote');
  const text = await printSharedDocument(page);

  // 1.798 + 1.4976 + 1.01 m³ of boxes = 4.3 m³. At the example rates, (172 + 120) × 1.2.
  expect(text).toMatch(/Quote 0001[^]*Lena Hartmann[^]*Total +€350\.40/);
  expect(text).toMatch(/Double bed[^]*2-door wardrobe[^]*Total volume +4\.3 m³/);
});

test('the main flows make no network request', async ({ page }) => {
  await openApp(page);
  await page.waitForLoadState('networkidle');
  const requestedUrls: string[] = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  page.on('websocket', (socket) => requestedUrls.push(socket.url()));

  await test.step('job', async () => {
    await createJob(page, { 'Customer name': 'Lena Hartmann', 'E-mail': 'lena@example.com' });
    await addRoom(page, 'Kitchen', { Microwave: 1 });
  });
  await test.step('scan', async () => {
    for (const name of ['Add room', 'Scan', 'Finish', 'Add Boxes', 'Back'])
      await tapControl(page, name);
  });
  await test.step('quote and signature', async () => {
    await tapControl(page, 'Quote');
    await signQuote(page);
    await downloadFile(page, 'Share');
    await tapControl(page, 'Back');
  });
  await test.step('checklist', async () => {
    await tapControl(page, 'Checklist');
    await tapControl(page, /^Microwave/, 'checkbox');
    await tapControl(page, 'Back');
    await tapControl(page, 'Back');
  });
  await test.step('settings and backup', async () => {
    await tapControl(page, 'Settings');
    await fillForm(page, /^Company/, { 'Company name': 'Harbour Removals' });
    await tapControl(page, /^Backup and restore/);
    await downloadFile(page, 'Share backup');
  });

  // A blob: or data: URL is read from the page's own memory.
  expect(requestedUrls.filter((url) => !/^(blob|data):/.test(url))).toEqual([]);
});
