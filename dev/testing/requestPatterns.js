// Patterns for the request interceptors of a simulated phone.
export const ENTRIES_REQUEST = /^POST .*\/entries$/;
export const POLL_REQUEST = /^GET \/patients$/;
export const SYNC_REQUEST = /^GET .*\/sync$/;
