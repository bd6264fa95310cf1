export const THUMBNAIL_SIZE = 76;
export const MAX_IMAGE_ZOOM = 5;
export const DOUBLE_TAP_IMAGE_ZOOM = 2.5;
