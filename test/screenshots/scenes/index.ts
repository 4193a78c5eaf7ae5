import { CHECKLIST_SCENES } from './checklist';
import { JOB_SCENES } from './jobs';
import { SETTINGS_SCENES } from './settings';
import { UPGRADE_SCENES } from './upgrade';

export const SCENES = [...JOB_SCENES, ...CHECKLIST_SCENES, ...SETTINGS_SCENES, ...UPGRADE_SCENES];
