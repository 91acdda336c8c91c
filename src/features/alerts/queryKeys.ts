export const RULES_QUERY_KEY = ['alert-rules'];

/** The prefix of both keys below, which change together. */
export const NOTIFICATIONS_QUERY_KEY = ['notifications'];
export const INBOX_QUERY_KEY = [...NOTIFICATIONS_QUERY_KEY, 'inbox'];
export const UNREAD_COUNT_QUERY_KEY = [...NOTIFICATIONS_QUERY_KEY, 'unread-count'];
