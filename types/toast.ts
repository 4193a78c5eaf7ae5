import type { Deletion } from './deletion';

export interface Toast {
  /** Differs from that of every earlier toast, also when the message repeats. */
  id: number;
  message: string;
  tone: 'success' | 'error' | 'info';
  /** Present when the toast offers Undo. */
  deletion?: Deletion;
}
