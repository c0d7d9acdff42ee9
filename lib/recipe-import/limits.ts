export const MAX_PAGE_MEGABYTES = 8;
export const MAX_PAGE_BYTES = MAX_PAGE_MEGABYTES * 1024 * 1024;
/** How much markup is tokenized for a page without JSON-LD, not counting scripts, styles and comments. */
export const MAX_MARKUP_LENGTH = 1024 * 1024;
export const MAX_TEXT_KILOBYTES = 100;
/** In UTF-16 code units, which equal bytes for ASCII text. */
export const MAX_TEXT_LENGTH = MAX_TEXT_KILOBYTES * 1024;
export const MAX_JSON_DEPTH = 64;
/** The limit of browsers. htmlparser2 takes time proportional to the depth for each tag. */
export const MAX_HTML_DEPTH = 512;
/** Bounds the input of parse-ingredient, whose cost grows faster than the line length. */
export const MAX_INGREDIENT_LINE_LENGTH = 300;
/** The review lists every step, and the cook can remove those above the limit of a dish. */
export const MAX_REVIEW_STEP_COUNT = 100;
/** Steps and ingredients together. The review applies the smaller limits of a dish. */
export const MAX_SOURCE_ITEM_COUNT = 500;
