import type { Learned } from '@tracker/core/records/conversation';
import type { Changes } from '@tracker/core/sync/changes';

import type { Turn } from '../account-view';
import type { MemoryReading } from '../reading';

export interface MemoryOutcome {
  changes: Changes;
  learned: Learned[];
  text: string;
}

export function applyMemory(_turn: Turn, _reading: MemoryReading): MemoryOutcome {
  return { changes: {}, learned: [], text: '' };
}
