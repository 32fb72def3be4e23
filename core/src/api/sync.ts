import type { SyncRow } from '../records/rows';

export interface PullResponse {
  rows: SyncRow[];
  cursor: number;
  more: boolean;
  serverTime: string;
}

export interface RejectedRow {
  /** Its place in the pushed list. */
  index: number;
  reason: string;
}

export interface PushResponse {
  /** What the server holds for each pushed row that lost, tied or had its clock clamped. */
  rows: SyncRow[];
  rejected: RejectedRow[];
  serverTime: string;
}
