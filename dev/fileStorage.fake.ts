import type { FileStorage } from '../core/services/fileStorage'
import { ServiceError } from '../core/services/serviceError'
import { createId } from '../core/storage/createId'
import { FakeSettingsStore } from './FakeSettingsStore'

/** Temporary files share the map of stored files, under a directory that the app never names. */
const CACHE_DIRECTORY = '.cache'
const BASE64_DATA_URI_PREFIX = /^data:[^,]*;base64,/

/** Returns the URI of the file at `path`. `bytes` is undefined if the file does not exist. */
export type UriFactory = (path: string, bytes: Uint8Array | undefined) => string

/** Each launch gets another container directory, as after an iOS update. */
function createFileUriFactory(): UriFactory {
	const containerId = createId()
	return path => `file:///${containerId}/${path}`
}

function isTemporaryPath(path: string): boolean {
	return path.startsWith(`${CACHE_DIRECTORY}/`)
}

function decodeDataUri(uri: string): Uint8Array {
	const text = atob(uri.replace(BASE64_DATA_URI_PREFIX, ''))
	return new Uint8Array(text.length).map((_, index) => text.charCodeAt(index))
}

export class FakeFileStorage implements FileStorage {
	/** The number of writes, moves and deletions in the document directory. */
	writeCount = 0
	private readonly pathsByUri = new Map<string, string>()

	constructor(
		private readonly settings = new FakeSettingsStore(),
		private readonly files = new Map<string, Uint8Array>(),
		private readonly createUri = createFileUriFactory()
	) {}

	getUri(path: string): string {
		const uri = this.createUri(path, this.files.get(path))
		this.pathsByUri.set(uri, path)
		return uri
	}

	hasFile(path: string): boolean {
		return this.files.has(path)
	}

	listFiles(directory: string): string[] {
		return [...this.files.keys()].filter(path => path.slice(0, path.lastIndexOf('/')) === directory)
	}

	writeBytes(path: string, bytes: Uint8Array): void {
		this.assertFreeSpace(bytes.length)
		this.files.set(path, new Uint8Array(bytes))
		this.writeCount += 1
	}

	moveTemporaryFile(uri: string, path: string): void {
		this.files.set(path, this.getBytes(uri))
		this.deleteTemporaryFile(uri)
		this.writeCount += 1
	}

	deleteFile(path: string): void {
		if (this.files.delete(path)) this.writeCount += 1
	}

	getByteCount(uri: string): number {
		return this.findBytes(uri)?.length ?? 0
	}

	async readBytes(uri: string): Promise<Uint8Array> {
		return this.getBytes(uri).slice()
	}

	readByteRange(uri: string, offset: number, length: number): Uint8Array {
		return this.getBytes(uri).slice(offset, offset + length)
	}

	deleteTemporaryFile(uri: string): void {
		const path = this.pathsByUri.get(uri)
		if (path !== undefined && isTemporaryPath(path)) this.files.delete(path)
	}

	deleteStaleTemporaryFiles(): void {
		const pathsOfThisLaunch = new Set(this.pathsByUri.values())
		for (const path of this.listTemporaryFiles()) {
			if (!pathsOfThisLaunch.has(path)) this.files.delete(path)
		}
	}

	getFreeByteCount(): number {
		return this.settings.getSnapshot().freeByteCount
	}

	// The methods below serve the other fakes and tests.

	/** Returns the URI of a new temporary file. */
	createTemporaryFile(bytes: Uint8Array, extension = 'jpg'): string {
		this.assertFreeSpace(bytes.length)
		const path = `${CACHE_DIRECTORY}/${createId()}.${extension}`
		this.files.set(path, new Uint8Array(bytes))
		return this.getUri(path)
	}

	listTemporaryFiles(): string[] {
		return this.listFiles(CACHE_DIRECTORY)
	}

	/** Returns the path of every file under the document directory. */
	listStoredFiles(): string[] {
		return [...this.files.keys()].filter(path => !isTemporaryPath(path))
	}

	readStoredFile(path: string): Uint8Array {
		return this.getBytes(this.getUri(path))
	}

	assertFreeSpace(byteCount: number): void {
		const freeByteCount = this.getFreeByteCount()
		if (byteCount <= freeByteCount) return
		throw new ServiceError(
			'storageFull',
			`${byteCount} bytes exceed freeByteCount=${freeByteCount}`
		)
	}

	private findBytes(uri: string): Uint8Array | undefined {
		// In a browser, react-native-view-shot returns a data URI in place of a temporary file.
		if (BASE64_DATA_URI_PREFIX.test(uri)) return decodeDataUri(uri)
		const path = this.pathsByUri.get(uri)
		return path === undefined ? undefined : this.files.get(path)
	}

	private getBytes(uri: string): Uint8Array {
		const bytes = this.findBytes(uri)
		if (!bytes) throw new ServiceError('fileMissing', `There is no file at uri=${uri}`)
		return bytes
	}
}
