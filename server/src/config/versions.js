/**
 * The oldest `APP_VERSION` that may read and write the data. Raise it when an older app would show
 * a wrong dose. Version 1 sends no version, and its mutations are accepted.
 */
export const MINIMUM_APP_VERSION = 2;
