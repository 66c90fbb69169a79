export const TOKEN_BYTE_COUNT = 16;
/** Hexadecimal, because mail programs cut a link off at a final `-` or `_`. */
export const TOKEN_PATTERN = /^[0-9a-f]{32}$/;

export const REPLY_PAGE_PATH = '/termin';

/** Stands for the link in a stored e-mail, which thus holds no token. The server replaces it. */
export const LINK_PLACEHOLDER = '[link]';

export function buildNoticeLink(serverUrl: string, token: string): string {
  return `${serverUrl}${REPLY_PAGE_PATH}/${token}`;
}
