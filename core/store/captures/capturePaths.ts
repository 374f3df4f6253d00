import dayjs from 'dayjs'

import { createId } from '../../storage/createId'
import type { Capture } from '../../storage/schemas/capture'

export const CAPTURE_DIRECTORY = 'captures'
export const THUMBNAIL_DIRECTORY = 'capture-thumbnails'
export const PHOTO_EXTENSION = 'jpg'

/** Separates captures of the same second, also from two phones that share a directory. */
const SUFFIX_LENGTH = 6
const TIMESTAMP_PATTERN = /_(\d{4}-\d\d-\d\d)_(\d\d)-(\d\d)-(\d\d)_/

/**
 * Returns a path such as `captures/Underdraw_2027-01-06_18-20-05_k3x9qa.jpg`. The destination
 * receives the same file name, so a repeated copy replaces the earlier one.
 */
export function createCapturePath(createdAt: string, extension: string): string {
	const timestamp = dayjs(createdAt).format('YYYY-MM-DD_HH-mm-ss')
	return `${CAPTURE_DIRECTORY}/Underdraw_${timestamp}_${createId(SUFFIX_LENGTH)}.${extension}`
}

/** Reads what `createCapturePath` encoded. A `path` without a timestamp gets the current time. */
export function parseCapturePath(path: string): Pick<Capture, 'kind' | 'createdAt'> {
	const match = TIMESTAMP_PATTERN.exec(path)
	const date = match ? dayjs(`${match[1]} ${match.slice(2).join(':')}`) : dayjs()
	return {
		kind: path.endsWith(`.${PHOTO_EXTENSION}`) ? 'photo' : 'video',
		createdAt: date.toISOString()
	}
}

export function getThumbnailPath(captureId: string): string {
	return `${THUMBNAIL_DIRECTORY}/${captureId}.jpg`
}
