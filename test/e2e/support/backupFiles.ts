import type { Page } from '@playwright/test';

import { tapControl } from './preview';

/** Opens Backup from Jobs. */
export async function openBackup(page: Page) {
  await tapControl(page, 'Settings');
  await tapControl(page, /^Backup and restore/);
}

/** Opens Restore from Jobs. */
export async function openRestore(page: Page) {
  await openBackup(page);
  await tapControl(page, /^Restore a backup/);
}

/** Answers the file picker that `buttonName` opens with a file that holds `text`. */
export async function chooseFile(page: Page, text: string, buttonName = 'Choose file') {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapControl(page, buttonName),
  ]);
  const file = { name: 'file.json', mimeType: 'application/json', buffer: Buffer.from(text) };
  await chooser.setFiles(file);
}
