// Follows CameraPhotoCapture.swift, CameraVideoRecording.swift and ExpoCameraView.kt.
import type { CameraPictureOptions, CameraViewProps } from 'expo-camera'
import { Component } from 'react'
import { Platform } from 'react-native'

import { createId } from '../../../core/storage/createId'
import { encodeMarkedImage, insertExifOrientation } from '../markedImage'
import { addMockFile, mockDisk, Paths } from './expoFileSystem.mock'
import { createCodedError, createStorageFullError, selectByPlatform } from './platform'

export const BIND_DURATION_MS = 800
const IOS_UNMUTE_DURATION_MS = 200
const RECORDING_START_DURATION_MS = 100
const SENSOR_SIZE = { width: 320, height: 180 }

type Recording = { hasAudio: boolean; finish: () => void }

export class CameraView extends Component<CameraViewProps> {
	/** The EXIF orientation of the next photo: 6 for a phone that is upright. */
	exifOrientation = 6
	shutterSoundCount = 0
	canBind = true
	recording: Recording | null = null
	isStartPending = false
	private boundMode: CameraViewProps['mode']
	private hasAudioInput = false

	override componentDidMount() {
		this.bindCamera()
	}

	override componentDidUpdate(previousProps: CameraViewProps) {
		const nativeProps = ['mode', 'mute', 'enableTorch', 'autofocus'] as const
		if (nativeProps.every(name => this.props[name] === previousProps[name])) return
		if (Platform.OS === 'android') this.bindCamera()
		else setTimeout(() => (this.hasAudioInput = !this.props.mute), IOS_UNMUTE_DURATION_MS)
	}

	async takePictureAsync({ shutterSound = true }: CameraPictureOptions) {
		if (Platform.OS === 'android' && this.boundMode !== 'picture') {
			throw createCodedError('ERR_IMAGE_CAPTURE_FAILED')
		}
		if (shutterSound) this.shutterSoundCount += 1
		if (mockDisk.freeByteCount === 0) {
			if (Platform.OS === 'android') throw createStorageFullError()
			return SENSOR_SIZE
		}

		// The sensor's bottom left is the top left of a portrait preview.
		const jpeg = encodeMarkedImage(SENSOR_SIZE, 'jpg', 'bottomLeft')
		const bytes = insertExifOrientation(jpeg, this.exifOrientation)
		const focalLengthTag = selectByPlatform({
			ios: 'FocalLenIn35mmFilm',
			android: 'FocalLengthIn35mmFilm'
		})
		return {
			uri: addMockFile(Paths.cache, `Camera/${createId()}.jpg`, bytes),
			exif: { Orientation: this.exifOrientation, [focalLengthTag]: 26 }
		}
	}

	recordAsync({ maxDuration }: { maxDuration: number }) {
		const hasAudio = selectByPlatform({ ios: this.hasAudioInput, android: !this.props.mute })
		const path = `Camera/${createId()}.${selectByPlatform({ ios: 'mov', android: 'mp4' })}`
		return new Promise(resolve => {
			// The promise never settles in these states.
			if (this.boundMode !== 'video' || this.recording) return

			this.isStartPending = true
			setTimeout(() => {
				const limitTimer = setTimeout(() => this.stopRecording(), maxDuration * 1000)
				const finish = () => {
					clearTimeout(limitTimer)
					resolve({ uri: addMockFile(Paths.cache, path, new Uint8Array(8)) })
				}
				this.isStartPending = false
				this.recording = { hasAudio, finish }
			}, RECORDING_START_DURATION_MS)
		})
	}

	stopRecording() {
		this.recording?.finish()
		this.recording = null
	}

	override render() {
		return null
	}

	private bindCamera() {
		const { mode } = this.props
		this.stopRecording()
		this.boundMode = undefined
		if (!this.canBind) return
		setTimeout(() => {
			this.boundMode = mode
			this.props.onCameraReady?.()
		}, BIND_DURATION_MS)
	}
}
