import type { PermissionResponse } from 'expo'
import { Camera } from 'expo-camera'
import { openSettings } from 'expo-linking'
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library'
import { Platform } from 'react-native'

import type { PermissionKind, Permissions, PermissionStatus } from '../permissions'

/** From Android 11 an app adds media without a permission, but a request would still prompt. */
const SCOPED_STORAGE_API_LEVEL = 30
const WRITE_ONLY = true

type PermissionAction = 'get' | 'request'
type NativePermission = Record<PermissionAction, () => Promise<PermissionResponse>>

const NATIVE_PERMISSIONS: Record<PermissionKind, NativePermission> = {
	camera: {
		get: Camera.getCameraPermissionsAsync,
		request: Camera.requestCameraPermissionsAsync
	},
	microphone: {
		get: Camera.getMicrophonePermissionsAsync,
		request: Camera.requestMicrophonePermissionsAsync
	},
	photoLibrary: {
		get: () => getPermissionsAsync(WRITE_ONLY, []),
		request: () => requestPermissionsAsync(WRITE_ONLY, [])
	}
}

function hasScopedStorage(): boolean {
	return Platform.OS === 'android' && Platform.Version >= SCOPED_STORAGE_API_LEVEL
}

async function resolveStatus(
	kind: PermissionKind,
	action: PermissionAction
): Promise<PermissionStatus> {
	if (kind === 'photoLibrary' && hasScopedStorage()) return 'granted'

	const response = await NATIVE_PERMISSIONS[kind][action]()
	if (response.granted) return 'granted'
	if (response.status === 'undetermined') return 'undetermined'
	return response.canAskAgain ? 'denied' : 'blocked'
}

export const devicePermissions: Permissions = {
	getStatus: kind => resolveStatus(kind, 'get'),
	requestAccess: kind => resolveStatus(kind, 'request'),
	openSystemSettings: openSettings
}
