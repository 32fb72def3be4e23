import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  customType,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

/** Text chosen by a client. PostgreSQL holds neither NUL nor lone surrogates, so it is JSON-escaped. */
const clientText = customType<{ data: string; driverData: string }>({
  dataType: () => 'text',
  toDriver: (value) => JSON.stringify(value).slice(1, -1),
  fromDriver: (stored) => JSON.parse(`"${stored}"`) as string,
});

export interface AppleGrant {
  clientId: string;
  refreshToken: string;
}

export const accounts = pgTable('accounts', {
  id: uuid('id').primaryKey().defaultRandom(),
  localName: clientText('local_name').unique(),
  appleSub: text('apple_sub').unique(),
  /** Kept only so that deleting the account can revoke it. */
  appleGrant: jsonb('apple_grant').$type<AppleGrant>(),
  /** Counts changes to the account's records. Writers hold this row's lock until they commit. */
  seq: bigint('seq', { mode: 'number' }).notNull().default(0),
  createdAt: timestamp('created_at', { withTimezone: true }).notNull().defaultNow(),
});

const owner = {
  userId: uuid('user_id')
    .notNull()
    .references(() => accounts.id, { onDelete: 'cascade' }),
};

/** One for each signed-in device. */
export const signIns = pgTable(
  'sign_ins',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    ...owner,
    sessionHash: text('session_hash').notNull().unique(),
    refreshHash: text('refresh_hash').notNull().unique(),
    previousRefreshHash: text('previous_refresh_hash').unique(),
    rotationSalt: text('rotation_salt').notNull(),
    refreshedAt: timestamp('refreshed_at', { withTimezone: true }).notNull(),
  },
  (table) => [index('sign_ins_by_user').on(table.userId)],
);

/** Lets an account's other devices learn that it was deleted, and clear their copies. */
export const deletedAccounts = pgTable('deleted_accounts', { idHash: text('id_hash').primaryKey() });

export const usedNonces = pgTable('used_nonces', {
  hash: text('hash').primaryKey(),
  expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
});

export const records = pgTable(
  'records',
  {
    ...owner,
    table: text('table_name').notNull(),
    id: clientText('id').notNull(),
    seq: bigint('seq', { mode: 'number' }).notNull(),
    day: text('day'),
    deleted: boolean('deleted').notNull(),
    /** The whole row as it goes over the wire, so that a pull parses nothing. */
    json: text('json').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.table, table.id] }),
    uniqueIndex('records_by_seq').on(table.userId, table.seq),
    index('live_records_by_day')
      .on(table.userId, table.table, table.day)
      .where(sql`not deleted`),
    index('live_records_by_seq')
      .on(table.userId, table.table, table.seq)
      .where(sql`not deleted`),
  ],
);

/** What an account has spent of one quota: the free grant, or one month of a subscription. */
export const usage = pgTable(
  'usage',
  {
    ...owner,
    quota: text('quota').notNull(),
    messages: integer('messages').notNull().default(0),
    photos: integer('photos').notNull().default(0),
  },
  (table) => [primaryKey({ columns: [table.userId, table.quota] })],
);

/** Binds a store's subscription to one account. */
export const subscriptions = pgTable('subscriptions', { id: text('id').primaryKey(), ...owner }, (table) => [
  index('subscriptions_by_user').on(table.userId),
]);

/** A trial or one paid period. */
export const purchases = pgTable(
  'purchases',
  {
    id: text('id').primaryKey(),
    ...owner,
    isTrial: boolean('is_trial').notNull(),
    startsAt: timestamp('starts_at', { withTimezone: true }).notNull(),
    expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
    graceEndsAt: timestamp('grace_ends_at', { withTimezone: true }),
    revoked: boolean('revoked').notNull().default(false),
    signedAt: timestamp('signed_at', { withTimezone: true }).notNull(),
  },
  (table) => [index('purchases_by_user').on(table.userId)],
);
