// Follows FileSystemPath.swift, FileSystemFile.kt and fsops/CopyMoveStrategy.kt.
import { Platform } from 'react-native'

import { createCodedError, createStorageFullError, selectByPlatform } from './platform'

type Entry = { bytes: Uint8Array; lastModified: number }
type UriPart = string | Directory
type RelocationOptions = { overwrite?: boolean }

export const mockDisk = {
	files: new Map<string, Entry>(),
	directories: new Set<string>(),
	freeByteCount: 0,
	openHandleCount: 0
}

export function resetMockDisk(): void {
	mockDisk.files.clear()
	mockDisk.directories = new Set([Paths.document.uri, Paths.cache.uri])
	mockDisk.freeByteCount = 1e9
	mockDisk.openHandleCount = 0
}

/** Adds a file as another native module would, and returns its URI. */
export function addMockFile(directory: UriPart, path: string, bytes: Uint8Array): string {
	const file = new File(directory, path)
	mockDisk.directories.add(file.parentDirectory.uri)
	mockDisk.files.set(file.uri, { bytes, lastModified: Date.now() })
	return file.uri
}

function joinUri(parts: UriPart[]): string {
	const segments = parts.map(part => (typeof part === 'string' ? part : part.uri))
	return segments.map(segment => segment.replace(/\/$/, '')).join('/')
}

function getBaseName(uri: string): string {
	return decodeURIComponent(joinUri([uri])).replace(/.*\//, '')
}

export class Directory {
	static pickDirectoryAsync = jest.fn<Promise<Directory>, []>()
	readonly uri: string

	constructor(...parts: UriPart[]) {
		this.uri = `${joinUri(parts)}/`
	}

	get name() {
		return getBaseName(this.uri)
	}

	get exists() {
		return mockDisk.directories.has(this.uri)
	}

	create({ idempotent = false } = {}) {
		if (this.exists && !idempotent) throw createCodedError('ERR_UNABLE_TO_CREATE')
		mockDisk.directories.add(this.uri)
	}

	list() {
		if (!this.exists) throw createCodedError('ERR_UNEXPECTED')
		const files = [...mockDisk.files.keys()].map(uri => new File(uri))
		const directories = [...mockDisk.directories].map(uri => new Directory(uri))
		return [...files, ...directories].filter(
			child => new File(child.uri).parentDirectory.uri === this.uri
		)
	}
}

export class File {
	readonly uri: string

	constructor(...parts: UriPart[]) {
		this.uri = joinUri(parts)
	}

	get name() {
		return getBaseName(this.uri)
	}

	get parentDirectory() {
		return new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')))
	}

	get exists() {
		return mockDisk.files.has(this.uri)
	}

	get size() {
		return mockDisk.files.get(this.uri)?.bytes.length ?? null
	}

	get lastModified() {
		return mockDisk.files.get(this.uri)?.lastModified ?? null
	}

	async bytes() {
		return this.bytesSync()
	}

	bytesSync() {
		const entry = mockDisk.files.get(this.uri)
		if (!entry) throw createCodedError('ERR_UNEXPECTED', 'No such file or directory')
		return entry.bytes.slice()
	}

	open() {
		const bytes = this.bytesSync()
		mockDisk.openHandleCount += 1
		return {
			offset: 0,
			readBytes(length: number) {
				return bytes.slice(this.offset, this.offset + length)
			},
			close() {
				mockDisk.openHandleCount -= 1
			}
		}
	}

	/** On a full disk both platforms leave a partial file. Android reports no error for it. */
	write(bytes: Uint8Array) {
		if (!this.parentDirectory.exists) throw createCodedError('ERR_UNEXPECTED')
		addMockFile(this.parentDirectory, this.name, bytes.slice(0, mockDisk.freeByteCount))
		if (Platform.OS === 'ios' && this.size !== bytes.length) throw createStorageFullError()
	}

	delete() {
		if (!mockDisk.files.delete(this.uri)) throw createCodedError('ERR_UNABLE_TO_DELETE')
	}

	async copy(directory: Directory, options?: RelocationOptions) {
		if (this.bytesSync().length > mockDisk.freeByteCount) throw createStorageFullError()
		this.copyEntry(new File(directory, this.name), options)
	}

	moveSync(target: File, options?: RelocationOptions) {
		this.copyEntry(target, options)
		this.delete()
	}

	private copyEntry(target: File, { overwrite }: RelocationOptions = {}) {
		if (!target.parentDirectory.exists) throw createCodedError('ERR_DESTINATION_DOES_NOT_EXIST')
		if (target.exists && !overwrite) throw createCodedError('ERR_DESTINATION_ALREADY_EXISTS')
		addMockFile(target.parentDirectory, target.name, this.bytesSync())
	}
}

const IOS_CONTAINER = 'file:///var/mobile/Containers/Data/Application/0A1B'
const ANDROID_CONTAINER = 'file:///data/user/0/app.underdraw'

export const Paths = {
	get document() {
		return new Directory(
			selectByPlatform({ ios: `${IOS_CONTAINER}/Documents`, android: `${ANDROID_CONTAINER}/files` })
		)
	},
	get cache() {
		return new Directory(
			selectByPlatform({
				ios: `${IOS_CONTAINER}/Library/Caches`,
				android: `${ANDROID_CONTAINER}/cache`
			})
		)
	},
	get availableDiskSpace() {
		return mockDisk.freeByteCount
	}
}

/** @public Reached through `jest.mock`. */
export const FileMode = { ReadOnly: 'r' }
