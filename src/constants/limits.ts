export const MAX_AMOUNT_MINOR = 999_999_999_999;
export const MAX_NAME_LENGTH = 40;
export const MAX_MEMO_LENGTH = 2000;
export const MAX_RECORD_YEARS_AHEAD = 5;
export const MIN_DAY = '1970-01-01';
export const MAX_DAY = '2199-12-31';
export const WEEK_INTERVALS = [1, 2, 3, 4];
export const MAX_FILE_MEGABYTES = 250;
