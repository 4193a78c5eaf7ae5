import type { IconName } from '@/types/icon';
import type { ScanFailure, ScanInstruction } from '@/types/scanner';

export type ScanProblem = ScanFailure | 'nothingCaptured' | 'malformedResult';

export interface ScanMessage {
  icon: IconName;
  title: string;
  message?: string;
}

export const PROBLEM_MESSAGES: Record<ScanProblem, ScanMessage> = {
  trackingLost: {
    icon: 'crosshairs-off',
    title: 'Tracking lost',
    message: 'The camera lost its position. Move slowly and keep a wall in view.',
  },
  interrupted: {
    icon: 'pause-circle-outline',
    title: 'Scan interrupted',
    message: 'A scan stops when you take a call or leave the app.',
  },
  deviceTooHot: {
    icon: 'thermometer-alert',
    title: 'Device too hot',
    message: 'Let it cool for a few minutes before you scan again.',
  },
  roomTooLarge: {
    icon: 'arrow-expand-all',
    title: 'Room too large',
    message: 'Scan it in parts, each as a room of its own.',
  },
  internalError: {
    icon: 'alert-circle-outline',
    title: 'Scan stopped',
    message: 'The scanner ran into a problem. Scanning again usually works.',
  },
  nothingCaptured: {
    icon: 'cube-off-outline',
    title: 'Nothing captured',
    message: 'No walls or furniture were found. Scan for longer, or list the room by hand.',
  },
  malformedResult: {
    icon: 'file-alert-outline',
    title: 'Could not read the scan',
    message:
      'The scanner gave a result that Roomtally cannot use. Scan again, or list the room by hand.',
  },
};

const INSTRUCTION_MESSAGES: Record<Exclude<ScanInstruction, 'normal'>, ScanMessage> = {
  moveCloseToWall: { icon: 'arrow-collapse-up', title: 'Move closer to the wall' },
  moveAwayFromWall: { icon: 'arrow-expand-down', title: 'Step back from the wall' },
  slowDown: { icon: 'speedometer-slow', title: 'Move more slowly' },
  lowTexture: { icon: 'vector-square', title: 'Point at a corner or a doorway' },
  tooDark: {
    icon: 'lightbulb-on-outline',
    title: 'Too dark',
    message: 'Turn on a light and the scan carries on.',
  },
};

const USUAL_WALL_COUNT = 4;

export function getHint(instruction: ScanInstruction, wallCount: number): ScanMessage {
  if (instruction !== 'normal') return INSTRUCTION_MESSAGES[instruction];
  if (wallCount === 0) return { icon: 'cube-scan', title: 'Point the camera at a wall' };
  return wallCount < USUAL_WALL_COUNT
    ? { icon: 'rotate-360', title: 'Turn slowly to the next wall' }
    : { icon: 'sofa-outline', title: 'Show each piece, then finish' };
}
