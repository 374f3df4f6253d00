import { AppState } from 'react-native'

import { isSuspended, waitUntilForeground } from '../../../core/async/foreground'
import { awaitWithTimeout } from '../../../core/async/timeout'
import type { Notice, ShowNotice } from '../../../core/components/toast/notice'
import { clampValue } from '../../../core/geometry/scalar'
import { captureText } from '../../../core/i18n/captureText'
import { commonText } from '../../../core/i18n/commonText'
import type { Services } from '../../../core/services/services'
import { createCaptureNotice } from '../../../core/store/captures/captureNotice'
import type { SaveOutcome } from '../../../core/store/captures/CaptureStore'
import { isPhotoLibrary } from '../../../core/store/captures/destination'
import { resolvePermission } from '../../../core/store/captures/resolvePermission'
import { Store } from '../../../core/store/Store'
import type { Stores } from '../../../core/store/stores'
import { START_FREE_BYTE_COUNT, watchInterruptions, type Interruption } from './interruptions'
import { ThumbnailFrame } from './ThumbnailFrame'

/** A crash loses only the part that is being recorded. */
export const PART_DURATION_MS = 10 * 60 * 1000
/** A part that ends more than this before `PART_DURATION_MS` was ended by the system. */
const PART_TOLERANCE_MS = 5000
/** A part that is stopped within this time can have no frame yet, and then the camera rejects. */
const CAMERA_START_MS = 3000
/** A permission request resolves shortly before the app, and its camera, are active again. */
const FOREGROUND_TIMEOUT_MS = 3000

const text = captureText.recording

type StopReason = 'user' | 'left' | 'system' | Interruption

type Dependencies = {
	services: Pick<Services, 'camera' | 'fileStorage'>
	stores: Pick<Stores, 'captures' | 'permissions' | 'settings'>
	showNotice: ShowNotice
	openQueue: () => void
}

type Snapshot = {
	phase: 'idle' | 'starting' | 'recording' | 'stopping'
	/** The start of the first part; null before it. */
	startedAtMs: number | null
	withAudio: boolean
}

/** Records a video in parts, and hands each finished part to the capture store. */
export class RecorderModel extends Store<Snapshot> {
	private stopReason: StopReason | null = null
	private stoppedAtMs: number | null = null
	/** Resolves when the phase is `idle` again. */
	private completion: Promise<void> = Promise.resolve()

	constructor(private readonly dependencies: Dependencies) {
		super({ phase: 'idle', startedAtMs: null, withAudio: false })
	}

	/** Resolves when the recording has started or was abandoned. Does nothing unless idle. */
	async startRecording(): Promise<void> {
		const { services } = this.dependencies
		if (this.getSnapshot().phase !== 'idle') return
		if (services.fileStorage.getFreeByteCount() < START_FREE_BYTE_COUNT) {
			return this.showNotice({ kind: 'error', title: text.noSpace, detail: commonText.storageFull })
		}

		this.stopReason = null
		this.stoppedAtMs = null
		this.updateSnapshot({ phase: 'starting' })
		const preparation = this.prepareRecording()
		this.completion = preparation
			.then(thumbnail => this.recordParts(thumbnail))
			.catch(() => this.showNotice({ kind: 'error', title: text.failed }))
			.finally(() => this.updateSnapshot({ phase: 'idle', startedAtMs: null }))
		await preparation.catch(() => undefined)
		if (this.getSnapshot().startedAtMs === null) await this.completion
	}

	/** Resolves when the last part is in app storage, or at once if no part has started. */
	async stopRecording(reason: 'user' | 'left'): Promise<void> {
		this.requestStop(reason)
		if (this.getSnapshot().startedAtMs !== null) await this.completion
	}

	private requestStop(reason: StopReason): void {
		const { phase } = this.getSnapshot()
		if (phase === 'idle' || phase === 'stopping') return
		this.stopReason = reason
		this.stoppedAtMs = Date.now()
		this.updateSnapshot({ phase: 'stopping' })
		this.dependencies.services.camera.stopRecording()
	}

	/** Shows every prompt now, because one that appears later would end the recording on iOS. */
	private async prepareRecording(): Promise<ThumbnailFrame> {
		const { services, stores } = this.dependencies
		const { videoMuted } = stores.settings.getSnapshot()
		const withAudio = !videoMuted && (await resolvePermission(stores, 'microphone')) === 'granted'
		this.updateSnapshot({ withAudio })
		if (isPhotoLibrary(stores.captures.getNextDestination())) {
			await resolvePermission(stores, 'photoLibrary')
		}
		await awaitWithTimeout(waitUntilForeground(), FOREGROUND_TIMEOUT_MS)

		// Android's preview is blank while it enters video mode, so the frame is taken first.
		const thumbnail = new ThumbnailFrame(services)
		await thumbnail.waitForFrame()
		return thumbnail
	}

	private async recordParts(firstThumbnail: ThumbnailFrame): Promise<void> {
		const { services, stores } = this.dependencies
		if (this.stopReason !== null || isSuspended(AppState.currentState)) {
			this.showNotice({ kind: 'info', title: text.tooShort })
			void firstThumbnail.deleteUnusedFile()
			return
		}

		this.updateSnapshot({ phase: 'recording', startedAtMs: Date.now() })
		if (!this.getSnapshot().withAudio && !stores.settings.getSnapshot().videoMuted) {
			this.showNotice({ kind: 'info', title: text.silent })
		}
		const stopWatching = watchInterruptions(services.fileStorage, cause => this.requestStop(cause))
		await this.recordPart(1, firstThumbnail)
		for (let partNumber = 2; this.stopReason === null; partNumber += 1) {
			await this.recordPart(partNumber, new ThumbnailFrame(services))
		}
		stopWatching()
	}

	/** Never rejects. Leaves `stopReason` null only if the part reached `PART_DURATION_MS`. */
	private async recordPart(partNumber: number, thumbnail: ThumbnailFrame): Promise<void> {
		const { services, stores } = this.dependencies
		const { withAudio } = this.getSnapshot()
		const startedAtMs = Date.now()
		try {
			const maxDurationSeconds = PART_DURATION_MS / 1000
			const video = await services.camera.recordVideo({ withAudio, maxDurationSeconds })
			const durationMs = this.getPartDurationMs(startedAtMs)
			if (durationMs < PART_DURATION_MS - PART_TOLERANCE_MS) this.requestStop('system')
			const isOnlyPart = partNumber === 1 && this.stopReason !== null
			void stores.captures
				.addVideo({ ...video, hasAudio: withAudio, durationMs, thumbnailUri: thumbnail.uri })
				.then(outcome => this.reportOutcome(outcome, isOnlyPart ? null : partNumber))
			this.reportStopReason()
		} catch {
			this.reportLostPart(partNumber, this.getPartDurationMs(startedAtMs))
			this.requestStop('system')
		}
		void thumbnail.deleteUnusedFile()
	}

	/** A part ends at the stop request, since a suspended app gets the file only when it resumes. */
	private getPartDurationMs(startedAtMs: number): number {
		return clampValue((this.stoppedAtMs ?? Date.now()) - startedAtMs, 0, PART_DURATION_MS)
	}

	private reportOutcome(outcome: SaveOutcome, partNumber: number | null): void {
		const subject = partNumber === null ? undefined : text.part(partNumber)
		this.showNotice(createCaptureNotice(outcome, this.dependencies.openQueue, subject))
	}

	private reportStopReason(): void {
		if (this.stopReason === null || this.stopReason === 'user') return
		const detail = text.stopReasons[this.stopReason]
		this.showNotice({ kind: 'info', title: text.stopped, detail })
	}

	private reportLostPart(partNumber: number, elapsedMs: number): void {
		const wasStoppedAtStart = this.stopReason !== null && elapsedMs < CAMERA_START_MS
		if (!wasStoppedAtStart) {
			const detail = partNumber === 1 ? text.tryAgain : text.earlierPartsKept
			this.showNotice({ kind: 'error', title: text.failed, detail })
		} else if (partNumber === 1) {
			this.showNotice({ kind: 'info', title: text.tooShort })
		} else {
			this.reportStopReason()
		}
	}

	/** A toast that appears in the background would expire unseen. */
	private showNotice(notice: Notice): void {
		void waitUntilForeground().then(() => this.dependencies.showNotice(notice))
	}
}
