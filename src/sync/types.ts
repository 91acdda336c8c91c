import type { Clock } from '~/adapters/clock/types';
import type { Files } from '~/adapters/files/types';
import type { Ids } from '~/adapters/ids/types';
import type { Api } from '~/api/createApi';
import type { Database, SqlExecutor } from '~/db/connection';
import type { OutboxItem } from '~/db/outbox';

/** The account being synced. Its `api` keeps that account's token even after a sign-out. */
export interface SyncAccount {
  accountId: string;
  api: Api;
}

export interface SyncContext extends SyncAccount {
  database: Database;
  files: Files;
  clock: Clock;
}

/** One local transaction, made as the current account. */
export interface WriteContext {
  transaction: SqlExecutor;
  accountId: string;
  clock: Clock;
  ids: Ids;
}

export interface SendResult {
  /** False when the item needs further requests. It then stays due, with its failure count reset. */
  isComplete: boolean;
  /** The request changed records that only the change feed delivers. */
  needsPull?: boolean;
  /** Stores the response, in the transaction that removes a complete item. */
  commit?(transaction: SqlExecutor): Promise<void>;
}

export interface OutboxHandler {
  /** Whether the item is processed while nobody is signed in. */
  isAllowedForVisitors: boolean;
  /** Makes the item's next request, which must be idempotent. A rejection is a failed attempt. */
  send(context: SyncContext, item: OutboxItem): Promise<SendResult>;
  /** Reverts the item's local effects, in the transaction that has removed it. */
  discard?(context: WriteContext, item: OutboxItem): Promise<void>;
}
