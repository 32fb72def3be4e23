/** Where the server sends Apple's answer, as a URL fragment with `id_token`, `code` and `state`, or `error`. */
export const APPLE_RETURN = {
  appUrl: 'foodtrainingtracker://apple-return',
  browserPath: '/apple-return',
  /** A `state` that starts with this returns to the browser app. */
  browserStatePrefix: 'web.',
} as const;
