export const MAX_PAGE_BYTES = 8 * 1024 * 1024;
/** In UTF-16 code units, which equal bytes for ASCII text. */
export const MAX_TEXT_LENGTH = 100 * 1024;
export const MAX_JSON_DEPTH = 64;
/** The limit of browsers. htmlparser2 takes time proportional to the depth for each tag. */
export const MAX_HTML_DEPTH = 512;
/** Bounds the input of parse-ingredient, whose cost grows faster than the line length. */
export const MAX_INGREDIENT_LINE_LENGTH = 300;
