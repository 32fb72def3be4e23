import { APICallError } from 'ai';

// Ollama answers 503 when its queue is full.
const BUSY_STATUSES = [429, 503];
const UNSTATED_DELAY_MS = 1000;

/** How long a busy endpoint wants us to wait. Null when waiting would not help. */
export function retryDelayMs(error: unknown): number | null {
  if (!APICallError.isInstance(error) || !BUSY_STATUSES.includes(error.statusCode ?? 0)) return null;
  if (error.responseBody?.includes('insufficient_quota')) return null;
  const stated = error.responseHeaders?.['retry-after'];
  if (!stated) return UNSTATED_DELAY_MS;
  // The header holds seconds or a date.
  const delayMs = Number.isNaN(Number(stated)) ? Date.parse(stated) - Date.now() : Number(stated) * 1000;
  return Number.isNaN(delayMs) ? UNSTATED_DELAY_MS : Math.max(0, delayMs);
}
