import { Directory, File, FileMode, Paths } from 'expo-file-system'
import { Image } from 'expo-image'

import type { FileStorage } from '../fileStorage'
import { ServiceError } from '../serviceError'
import { getStoredFile, requireFile } from './localFiles'
import { convertNativeError } from './nativeError'

/** The cache directories of Android (internal and external) and of iOS, and `tmp` on iOS. */
const TEMPORARY_URI_PATTERN = /^file:.*\/(cache|Caches|tmp)\//
/** The subdirectories of the cache that the Expo modules write to and never clean. */
const OUTPUT_DIRECTORIES = ['Camera', 'DocumentPicker', 'ImageManipulator', 'ImagePicker']
/** A newer file can be the result of a pick during which Android restarted the app. */
const STALE_AGE_MS = 10 * 60 * 1000

function runFileOperation<Result>(operation: () => Result): Result {
	try {
		return operation()
	} catch (error) {
		throw convertNativeError(error, 'unknown')
	}
}

function listChildFiles(directory: Directory): File[] {
	return directory.exists ? directory.list().filter(child => child instanceof File) : []
}

function createParentDirectory(file: File): void {
	file.parentDirectory.create({ intermediates: true, idempotent: true })
}

function deleteIfPresent(file: File): void {
	if (file.exists) file.delete()
}

function writeCompleteFile(file: File, bytes: Uint8Array): void {
	createParentDirectory(file)
	try {
		file.write(bytes)
		// Android calls FileChannel.write once and ignores a short count.
		if (file.size !== bytes.length) {
			throw new ServiceError('storageFull', `Wrote ${file.size} of ${bytes.length} bytes`)
		}
	} catch (error) {
		deleteIfPresent(file)
		throw error
	}
}

function readRange(file: File, offset: number, length: number): Uint8Array {
	const handle = file.open(FileMode.ReadOnly)
	try {
		handle.offset = offset
		return handle.readBytes(length)
	} finally {
		handle.close()
	}
}

function isTemporaryFile({ uri }: File): boolean {
	return TEMPORARY_URI_PATTERN.test(uri) && !uri.startsWith(Paths.document.uri)
}

function listStaleFiles(): File[] {
	const files = OUTPUT_DIRECTORIES.flatMap(name => listChildFiles(new Directory(Paths.cache, name)))
	return files.filter(file => Date.now() - (file.lastModified ?? 0) > STALE_AGE_MS)
}

export const deviceFileStorage: FileStorage = {
	getUri: path => getStoredFile(path).uri,

	hasFile: path => getStoredFile(path).exists,

	listFiles(directory) {
		const files = runFileOperation(() => listChildFiles(new Directory(Paths.document, directory)))
		return files.map(file => `${directory}/${file.name}`)
	},

	writeBytes(path, bytes) {
		runFileOperation(() => writeCompleteFile(getStoredFile(path), bytes))
	},

	moveTemporaryFile(uri, path) {
		runFileOperation(() => {
			const destination = getStoredFile(path)
			createParentDirectory(destination)
			requireFile(new File(uri)).moveSync(destination, { overwrite: true })
		})
	},

	deleteFile(path) {
		runFileOperation(() => deleteIfPresent(getStoredFile(path)))
	},

	getByteCount(uri) {
		const file = new File(uri)
		return file.exists ? file.size : 0
	},

	async readBytes(uri) {
		try {
			return await requireFile(new File(uri)).bytes()
		} catch (error) {
			throw convertNativeError(error, 'unknown')
		}
	},

	readByteRange(uri, offset, length) {
		return runFileOperation(() => readRange(requireFile(new File(uri)), offset, length))
	},

	deleteTemporaryFile(uri) {
		const file = new File(uri)
		if (isTemporaryFile(file)) runFileOperation(() => deleteIfPresent(file))
	},

	deleteStaleTemporaryFiles() {
		runFileOperation(() => listStaleFiles().forEach(deleteIfPresent))
		// expo-image keeps a copy of each image that it decodes, even after the original is deleted.
		void Image.clearDiskCache()
	},

	getFreeByteCount: () => Paths.availableDiskSpace
}
