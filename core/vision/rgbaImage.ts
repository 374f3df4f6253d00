import type { Size } from '../geometry/size'

/** Row-major pixels, 4 bytes each, with alpha not premultiplied. */
export type RgbaImage = Size & { readonly data: Uint8Array }
