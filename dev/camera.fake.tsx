import { useEffect, useEffectEvent, type ComponentType } from 'react'

import { CAMERA_SIZE, DEFAULT_FOCAL_LENGTH_35MM } from '../core/geometry/cameraSpace'
import { limitLongEdge, scaleToLongEdge, type Size } from '../core/geometry/size'
import type {
	Camera,
	CameraFrame,
	CameraPhoto,
	CameraPreviewProps,
	CameraVideo,
	RecordingOptions
} from '../core/services/camera'
import { ServiceError } from '../core/services/serviceError'
import type { FakeSettingsStore } from './FakeSettingsStore'
import type { FakeFileStorage } from './fileStorage.fake'
import type { MediaBackend } from './mediaBackend'
import { SENSOR_SIZE } from './scene/sceneGeometry'

const PREVIEW_SIZES = { drawing: CAMERA_SIZE, scan: SENSOR_SIZE }
/** Frames have at most the resolution of 1080p video. */
const FRAME_LONG_EDGE = 1920

export type PreviewState = Pick<CameraPreviewProps, 'purpose' | 'torchOn' | 'focusLocked'>

function createPreview(camera: FakeCamera, { Viewfinder }: MediaBackend) {
	return function FakePreview(props: CameraPreviewProps) {
		const { purpose, torchOn, focusLocked, onReady, onError } = props
		useEffect(
			() => camera.startPreview({ purpose, torchOn, focusLocked }),
			[purpose, torchOn, focusLocked]
		)
		const reportStart = useEffectEvent(() => (camera.previewState ? onReady() : onError()))
		useEffect(() => {
			reportStart()
		}, [])
		return <Viewfinder size={PREVIEW_SIZES[purpose]} torchOn={torchOn} />
	}
}

export class FakeCamera implements Camera {
	readonly Preview: ComponentType<CameraPreviewProps>
	/** Null unless a preview is running. */
	previewState: PreviewState | null = null
	private isTakingPicture = false
	private endRecording: (() => void) | null = null

	constructor(
		private readonly settings: FakeSettingsStore,
		private readonly fileStorage: FakeFileStorage,
		private readonly media: MediaBackend
	) {
		this.Preview = createPreview(this, media)
	}

	/** Does what mounting `Preview` does, for tests that render nothing. Returns the cleanup. */
	startPreview(state: Partial<PreviewState> = {}): () => void {
		if (!this.settings.getSnapshot().cameraFailsToStart) {
			this.previewState = { purpose: 'drawing', torchOn: false, focusLocked: false, ...state }
		}
		return () => {
			this.previewState = null
			// An unmount ends the recording. A prop change restarts the preview in the same tick.
			void Promise.resolve().then(() => {
				if (!this.previewState) this.stopRecording()
			})
		}
	}

	async captureFrame(maxLongEdge: number): Promise<CameraFrame> {
		const { snapshotFails, photoRotationDeg } = this.settings.getSnapshot()
		const viewSize = snapshotFails ? SENSOR_SIZE : PREVIEW_SIZES[this.getPreviewState().purpose]
		const size = limitLongEdge(scaleToLongEdge(viewSize, FRAME_LONG_EDGE), maxLongEdge)
		const picture = await this.takePicture(size, snapshotFails ? photoRotationDeg : 0)
		return { ...picture, matchesPreview: !snapshotFails }
	}

	async takePhoto(): Promise<CameraPhoto> {
		const { photoLongEdge, photoRotationDeg } = this.settings.getSnapshot()
		const size = scaleToLongEdge(SENSOR_SIZE, photoLongEdge)
		const { uri } = await this.takePicture(size, photoRotationDeg)
		return { uri, focalLength35mm: DEFAULT_FOCAL_LENGTH_35MM }
	}

	async recordVideo({ withAudio, maxDurationSeconds }: RecordingOptions): Promise<CameraVideo> {
		if (this.getPreviewState().purpose !== 'drawing') throw new Error('purpose must be drawing')
		if (this.isRecording()) throw new Error('Another recording is in progress')
		if (withAudio && this.settings.getSnapshot().microphonePermission !== 'granted') {
			throw new ServiceError('permissionDenied', 'withAudio requires the microphone permission')
		}
		await new Promise<void>(resolve => {
			const timer = setTimeout(() => this.stopRecording(), maxDurationSeconds * 1000)
			this.endRecording = () => {
				clearTimeout(timer)
				resolve()
			}
		})
		const bytes = await this.media.encodeVideo(withAudio)
		return { uri: this.fileStorage.createTemporaryFile(bytes, 'webm'), extension: 'webm' }
	}

	stopRecording(): void {
		this.endRecording?.()
		this.endRecording = null
	}

	isRecording(): boolean {
		return this.endRecording !== null
	}

	private getPreviewState(): PreviewState {
		if (!this.previewState) throw new Error('No camera preview is running')
		return this.previewState
	}

	private async takePicture(size: Size, rotationDeg: number): Promise<Size & { uri: string }> {
		const { torchOn } = this.getPreviewState()
		if (this.isTakingPicture) throw new Error('Another picture is in progress')
		this.isTakingPicture = true
		try {
			const { bytes, width, height } = await this.media.encodeScene({ size, torchOn }, rotationDeg)
			return { uri: this.fileStorage.createTemporaryFile(bytes), width, height }
		} finally {
			this.isTakingPicture = false
		}
	}
}
