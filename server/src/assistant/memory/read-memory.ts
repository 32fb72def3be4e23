import type { Turn } from '../account-view';
import type { MemoryReading } from '../reading';

/** `rest` is the message without the clauses that taught or withdrew something. */
export function readMemory({ request }: Turn): MemoryReading & { rest: string } {
  return { learn: [], forget: [], rest: request.text };
}
