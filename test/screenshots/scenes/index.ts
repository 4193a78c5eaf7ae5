import { CHECKLIST_SCENES } from './checklist';
import { JOB_SCENES } from './jobs';
import { ROOM_SCENES } from './rooms';
import { SETTINGS_SCENES } from './settings';
import { UPGRADE_SCENES } from './upgrade';

export const SCENES = [
  ...JOB_SCENES,
  ...ROOM_SCENES,
  ...CHECKLIST_SCENES,
  ...SETTINGS_SCENES,
  ...UPGRADE_SCENES,
];
