import { Store } from '../core/store/Store'

/** The codec ID that the header of a WebM file holds if the file has an audio track. */
export const AUDIO_CODEC_ID = 'A_OPUS'
const HEADER_BYTE_COUNT = 1024

export type SavedFileDestination = 'photoLibrary' | 'directory' | 'shareSheet'

export type SavedFile = {
	destination: SavedFileDestination
	/** Null unless `destination` is `directory`. */
	directoryUri: string | null
	name: string
	bytes: Uint8Array
	hasAudio: boolean
}

/** The files that left the app, oldest first. */
export class SavedFileLog extends Store<{ savedFiles: SavedFile[] }> {
	constructor(private readonly filesByIndex = new Map<number, SavedFile>()) {
		super({ savedFiles: [...filesByIndex.values()] })
	}

	listFiles(destination: SavedFileDestination): SavedFile[] {
		return this.getSnapshot().savedFiles.filter(file => file.destination === destination)
	}

	/** A directory replaces its file of the same name; other destinations keep both. */
	addFile(
		destination: SavedFileDestination,
		path: string,
		bytes: Uint8Array,
		directoryUri: string | null = null
	): void {
		const name = path.slice(path.lastIndexOf('/') + 1)
		const header = String.fromCharCode(...bytes.subarray(0, HEADER_BYTE_COUNT))
		const hasAudio = header.includes(AUDIO_CODEC_ID)
		const replacedIndex = this.getSnapshot().savedFiles.findIndex(
			file => directoryUri !== null && file.directoryUri === directoryUri && file.name === name
		)
		const index = replacedIndex === -1 ? this.filesByIndex.size : replacedIndex
		this.filesByIndex.set(index, { destination, directoryUri, name, bytes, hasAudio })
		this.updateSnapshot({ savedFiles: [...this.filesByIndex.values()] })
	}
}
