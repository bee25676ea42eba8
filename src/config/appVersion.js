/** The number of this release, which is compared with the server's `minimumAppVersion`. */
export const APP_VERSION = 2;
