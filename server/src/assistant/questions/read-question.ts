import type { Turn } from '../account-view';
import type { Question } from '../reading';

export function readQuestion(_turn: Turn): Question | null {
  return null;
}
