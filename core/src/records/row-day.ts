import type { Draft } from './rows';

/** The day that a row is filed under, or null for tables that are always read whole. */
export function rowDay(row: Draft): string | null {
  switch (row.table) {
    case 'mealEntry':
      return row.day;
    case 'chatMessage':
    case 'card':
      return row.createdAt.slice(0, 10);
    case 'busyBlock':
      return row.end.slice(0, 10);
    case 'weekPlan':
      return row.weekStart;
    case 'session':
    case 'weightEntry':
    case 'healthDaily':
      return row.date;
    default:
      return null;
  }
}
