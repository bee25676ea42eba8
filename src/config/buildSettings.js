/* global process */

// Babel replaces `process.env` in this file, and in no other, when the bundle is built.
export const CONFIGURED_API_URL = process.env.GOLDCREST_API_URL;
