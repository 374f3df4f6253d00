import type { StoreEntitlement } from '../core/services/billing'
import type { PermissionStatus } from '../core/services/permissions'
import { Store } from '../core/store/Store'

export const BILLING_OUTCOMES = [
	'succeed',
	'cancel',
	'refuse',
	'pending',
	'slow',
	'unreachable',
	'unavailable'
] as const
export const DRIVE_STATES = ['connected', 'disconnected', 'stalled', 'full'] as const
export const SCENES = [
	'drawing',
	'otherDrawing',
	'blankSheet',
	'lowContrast',
	'noSheet',
	'dark',
	'imageFile'
] as const

export type SceneName = (typeof SCENES)[number]
type PromptAnswer = Exclude<PermissionStatus, 'undetermined'>

/** The sheet's displacement from its rest position, in camera units, and the camera's pitch. */
export type SheetPose = {
	offsetX: number
	offsetY: number
	rotationDeg: number
	pitchDeg: number
	/** Enlarges the sheet, as moving the phone closer does. The default is 1. */
	scale?: number
}

export type FakeSettings = {
	/** `slow` succeeds after `billingDelayMs`. `cancel`, `refuse` and `pending` affect `purchase`. */
	billingOutcome: (typeof BILLING_OUTCOMES)[number]
	billingDelayMs: number
	trialEligible: boolean
	monthlyPrice: string
	yearlyPrice: string
	/** A change calls the entitlement listeners, unless the store is unreachable or unavailable. */
	storeEntitlement: StoreEntitlement

	cameraPermission: PermissionStatus
	cameraPromptAnswer: PromptAnswer
	microphonePermission: PermissionStatus
	microphonePromptAnswer: PromptAnswer
	photoLibraryPermission: PermissionStatus
	photoLibraryPromptAnswer: PromptAnswer

	/** A write that starts while `stalled` settles when the state changes. */
	driveState: (typeof DRIVE_STATES)[number]
	/** The name of the directory that the directory picker returns. */
	directoryName: string
	/** If true, as on iOS, a directory is accessible only in the launch that picked it. */
	directoryAccessExpires: boolean
	/** Makes the image pickers and the directory picker resolve null. */
	pickerCancels: boolean
	/** A larger file or record cannot be written. Writes do not reduce this value. */
	freeByteCount: number
	photoLibraryFails: boolean

	/** Null if the phone has no accelerometer. */
	tilt: { pitchDeg: number; rollDeg: number } | null

	cameraFailsToStart: boolean
	/** Makes `captureFrame` fall back to a photo, with `matchesPreview: false`. */
	snapshotFails: boolean
	/** The clockwise rotation of photos relative to the preview. */
	photoRotationDeg: 0 | 90 | 180 | 270
	/** Photos are 3:4, so 4000 gives 12 megapixels. */
	photoLongEdge: number
	/** `dark` shows nothing until the torch is on. In `lowContrast` the sheet has no visible edge. */
	scene: SceneName
	/** The data URI that the `imageFile` scene shows. Browser only. */
	sceneImageUri: string | null
	sheetPose: SheetPose

	/** Renders offscreen images with `deviceImageRenderer`. Browser only. */
	usesDeviceRenderer: boolean
	/** Gives the app a phone's safe-area insets. Browser only. */
	hasSafeAreaInsets: boolean
}

export const NO_ENTITLEMENT: StoreEntitlement = { active: false, plan: 'none', trial: false }
export const YEARLY_ENTITLEMENT: StoreEntitlement = { active: true, plan: 'yearly', trial: false }
export const REST_POSE: SheetPose = { offsetX: 0, offsetY: 0, rotationDeg: 0, pitchDeg: 0 }

/** A subscriber's phone on which every permission is granted and nothing fails. */
const DEFAULT_SETTINGS: FakeSettings = {
	billingOutcome: 'succeed',
	billingDelayMs: 3000,
	trialEligible: true,
	monthlyPrice: '$4.99',
	yearlyPrice: '$29.99',
	storeEntitlement: YEARLY_ENTITLEMENT,
	cameraPermission: 'granted',
	cameraPromptAnswer: 'granted',
	microphonePermission: 'granted',
	microphonePromptAnswer: 'granted',
	photoLibraryPermission: 'granted',
	photoLibraryPromptAnswer: 'granted',
	driveState: 'connected',
	directoryName: 'USB drive',
	directoryAccessExpires: false,
	pickerCancels: false,
	freeByteCount: 32e9,
	photoLibraryFails: false,
	tilt: { pitchDeg: 0, rollDeg: 0 },
	cameraFailsToStart: false,
	snapshotFails: false,
	photoRotationDeg: 0,
	photoLongEdge: 1600,
	scene: 'drawing',
	sceneImageUri: null,
	sheetPose: REST_POSE,
	usesDeviceRenderer: false,
	hasSafeAreaInsets: false
}

export const NEW_INSTALL_SETTINGS: Partial<FakeSettings> = {
	storeEntitlement: NO_ENTITLEMENT,
	cameraPermission: 'undetermined',
	microphonePermission: 'undetermined',
	photoLibraryPermission: 'undetermined'
}

/** The state of the simulated phone, which every fake service reads at each call. */
export class FakeSettingsStore extends Store<FakeSettings> {
	constructor(overrides: Partial<FakeSettings> = {}) {
		super({ ...DEFAULT_SETTINGS, ...overrides })
	}

	updateSettings(changes: Partial<FakeSettings>): void {
		this.updateSnapshot(changes)
	}
}
