import { APP_SCENES } from './app';
import { BACKUP_SCENES } from './backup';
import { CHECKLIST_SCENES } from './checklist';
import { JOB_SCENES } from './jobs';
import { QUOTE_SCENES } from './quotes';
import { ROOM_SCENES } from './rooms';
import { SCAN_SCENES } from './scan';
import { SETTINGS_SCENES } from './settings';
import { UPGRADE_SCENES } from './upgrade';

export const SCENES = [
  ...APP_SCENES,
  ...JOB_SCENES,
  ...ROOM_SCENES,
  ...SCAN_SCENES,
  ...QUOTE_SCENES,
  ...CHECKLIST_SCENES,
  ...SETTINGS_SCENES,
  ...UPGRADE_SCENES,
  ...BACKUP_SCENES,
];
