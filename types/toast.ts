import type { Deletion } from './deletion';

export type ToastTone = 'success' | 'error' | 'info';

export interface Toast {
  /** Differs from that of every earlier toast, also when the message repeats. */
  id: number;
  message: string;
  tone: ToastTone;
  /** Present when the toast offers Undo. */
  deletion?: Deletion;
}
