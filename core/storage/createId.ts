import { customAlphabet } from 'nanoid/non-secure'

/** Returns a random ID that is also a valid name on case-insensitive file systems. */
export const createId = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 14)
