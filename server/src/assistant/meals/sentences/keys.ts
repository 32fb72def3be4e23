import type { Remark } from '../../reading';
import type { Snag } from '../served';

/** What goes with a card. The card shows the numbers, and only the app says that something is logged. */
type Opening = 'estimate' | 'known' | 'usual' | 'updated' | 'change' | 'deletion';

export type SentenceKey =
  | Opening
  | Remark
  | Snag['kind']
  | 'dropped'
  | 'unchanged'
  | 'notCounted'
  | 'overKcal'
  | 'overMacro'
  | 'tooManyItems'
  | 'saved'
  | 'nameTaken'
  | 'replaceChoice'
  | 'nothingToSave'
  | 'failed';
