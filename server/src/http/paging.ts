import { z } from 'zod';

/** A timestamp in a sort key. PostgreSQL has no year 0. */
export const cursorTimeSchema = z.iso.datetime().refine((time) => time >= '0001');

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** Parses a cursor made by `createPage` back into the sort key that `keySchema` describes. */
export function createCursorSchema<Key>(keySchema: z.ZodType<Key>) {
  return z.string().transform((cursor, context) => {
    try {
      return keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
    } catch {
      context.addIssue('must be the nextCursor of a previous page');
      return z.NEVER;
    }
  });
}

/**
 * `items` holds up to `limit + 1` entries; the extra one shows that another page exists.
 * Clients can decode a cursor, so `getSortKey` must return only values that the viewer may see.
 */
export function createPage<Item>(
  items: Item[],
  limit: number,
  getSortKey: (item: Item) => unknown,
) {
  const lastItem = items.length > limit ? items[limit - 1] : undefined;
  return {
    items: items.slice(0, limit),
    nextCursor: lastItem
      ? Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url')
      : null,
  };
}
