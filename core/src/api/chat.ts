import { z } from 'zod';

import type { Learned, ProposedEntry } from '../records/conversation';
import { idField, instantField, timeZoneField } from '../records/fields';
import { MAX_MESSAGE_LENGTH } from '../records/limits';
import type { SyncRow } from '../records/rows';
import { LOCALES, MESSAGE_KINDS } from '../records/vocabulary';
import type { Allowance } from './account';

export const chatRequestSchema = z.object({
  id: idField,
  text: z.string().max(MAX_MESSAGE_LENGTH),
  locale: z.enum(LOCALES),
  sentAt: instantField,
  timeZone: timeZoneField,
  dictated: z.boolean().optional(),
  kind: z.enum(MESSAGE_KINDS).optional(),
  /** A base64 JPEG, with `kind` plate or menu. A menu read on the device sends its lines as `text`. */
  photo: z.base64().optional(),
});
export type ChatRequest = z.output<typeof chatRequestSchema>;

export interface ChatResponse {
  text: string;
  proposedEntries: ProposedEntry[];
  learned: Learned[];
  referral: boolean;
  /** The message could not be read. Nothing was stored or charged, and its id can be sent again. */
  failed: boolean;
  /** Every row that the reply wrote, so that the app shows it without another pull. */
  rows: SyncRow[];
  allowance: Allowance;
}
