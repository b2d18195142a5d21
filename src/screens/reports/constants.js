export const INBOX_QUERY_KEY = ['reportInbox'];
