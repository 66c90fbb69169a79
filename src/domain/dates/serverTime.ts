/** Every response carries the server's time in this header. A proxy may rewrite `Date`. */
export const SERVER_TIME_HEADER = 'kehrtag-time';
