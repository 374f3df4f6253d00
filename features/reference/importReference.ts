import dayjs from 'dayjs'

import type { Size } from '../../core/geometry/size'
import { builtinText } from '../../core/i18n/builtinText'
import { referenceText } from '../../core/i18n/referenceText'
import { importImage, storeNormalizedImage } from '../../core/imaging/import/importImage'
import type { PickedImage, PickerSource } from '../../core/services/imagePicker'
import type { Services } from '../../core/services/services'
import { createId } from '../../core/storage/createId'
import type { Reference } from '../../core/storage/schemas/reference'
import type { ReferenceStore } from '../../core/store/ReferenceStore'
import type { BuiltinReference } from './builtinReferences'

/** At 5x zoom this is still about twice the camera's resolution. */
const REFERENCE_LONG_EDGE = 2048
const THUMBNAIL_LONG_EDGE = 400

/** Cameras and photo pickers generate names such as `IMG_0042` and `1000012345`. */
const GENERATED_NAME_PATTERN = /^((IMG|PXL|DSC)[\w.-]*|[\dA-F_-]{8,})$/i

export type ImportTarget = {
	services: Pick<Services, 'fileStorage' | 'imageNormalizer'>
	references: ReferenceStore
}

function createReferenceName(fileName: string | null): string {
	const name = fileName?.replace(/\.\w{3,4}$/, '').trim()
	if (name && !GENERATED_NAME_PATTERN.test(name)) return name
	return referenceText.defaultName(dayjs().format('MMM D'))
}

/** Adds the thumbnail and the record of a stored `image`. If that fails, it deletes both files. */
async function registerReference(
	{ services, references }: ImportTarget,
	image: Size & { path: string },
	identity: Pick<Reference, 'id' | 'source' | 'name'>
): Promise<Reference> {
	const paths = [image.path]
	try {
		const thumbnail = await storeNormalizedImage(
			services,
			services.fileStorage.getUri(image.path),
			{
				directory: references.fileDirectory,
				maxLongEdge: THUMBNAIL_LONG_EDGE,
				format: image.path.endsWith('.png') ? 'png' : 'jpg'
			}
		)
		paths.push(thumbnail.path)
		const createdAt = new Date().toISOString()
		const reference = {
			...identity,
			localUri: image.path,
			width: image.width,
			height: image.height,
			thumbnailUri: thumbnail.path,
			createdAt,
			lastUsedAt: createdAt
		}
		references.saveReference(reference)
		return reference
	} catch (error) {
		for (const path of paths) services.fileStorage.deleteFile(path)
		throw error
	}
}

export async function importPickedReference(
	target: ImportTarget,
	source: PickerSource,
	picked: PickedImage
): Promise<Reference> {
	const options = { directory: target.references.fileDirectory, maxLongEdge: REFERENCE_LONG_EDGE }
	const image = await importImage(target.services, picked.uri, options)
	return registerReference(target, image, {
		id: createId(),
		source,
		name: createReferenceName(picked.fileName)
	})
}

export function getBuiltinReferenceId(builtin: BuiltinReference): string {
	return `builtin-${builtin.id}`
}

/** Copies the bundled picture, so that a draft keeps it if a later release changes the library. */
export async function importBuiltinReference(
	target: ImportTarget,
	builtin: BuiltinReference
): Promise<Reference> {
	const image = await storeNormalizedImage(target.services, builtin.image, {
		directory: target.references.fileDirectory,
		maxLongEdge: REFERENCE_LONG_EDGE,
		format: 'png'
	})
	return registerReference(target, image, {
		id: getBuiltinReferenceId(builtin),
		source: 'builtin',
		name: builtinText.names[builtin.id]
	})
}
