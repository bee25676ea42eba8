/** How a picked photo is re-encoded before it is stored and uploaded. */
export const PHOTO_ENCODING = { maximumEdgePixels: 1600, jpegQuality: 80 };
