/** Built-in references are square. */
export const IMAGE_SIZE_PX = 1400
export const THUMBNAIL_SIZE_PX = 300
