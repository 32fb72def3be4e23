import type { ChatRequest } from '@tracker/core/api/chat';
import type { Preferences } from '@tracker/core/records/preferences';
import type {
  Card,
  ChatMessage,
  Food,
  MealEntry,
  MemoryItem,
  Row,
  UsualMeal,
} from '@tracker/core/records/rows';

/** How many days before today a turn's diary reaches. */
export const DIARY_DAYS = 31;

/** What the assistant knows of an account, loaded once per message. No deleted row is in it. */
interface AccountView {
  userId: string;
  preferences: Preferences;
  targets: Row<'target'>[];
  usuals: UsualMeal[];
  foods: Food[];
  memory: MemoryItem[];
  /** The last 31 days. */
  entries: MealEntry[];
  /** The latest turns and their cards, oldest first. */
  messages: ChatMessage[];
  cards: Card[];
  /** The last 31 days. */
  health: Row<'healthDaily'>[];
}

/** One message, with all that is needed to answer it. */
export interface Turn {
  request: ChatRequest;
  /** The diary day on which the message was written. */
  today: string;
  account: AccountView;
}
