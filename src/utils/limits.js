/** The server's limits that the app applies before it sends. */
export const MAX_NAME_LENGTH = 200;
export const MAX_FREE_TEXT_LENGTH = 2000;
export const MAX_DATE_RANGE_DAYS = 366;
export const MAX_FILE_BYTES = 10 * 1024 * 1024;
export const MAX_ATTACHMENT_COUNT = 10;
export const MAX_PAGE_SIZE = 100;
export const MAX_BULK_ITEM_COUNT = 200;
export const MAX_PASSWORD_SHEET_USER_COUNT = 25;
export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 128;
export const MAX_HOURS_PER_DAY = 24;
export const DAY_STEP = 0.5;
