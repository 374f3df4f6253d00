import { Platform } from 'react-native'

export const PLATFORMS = ['ios', 'android'] as const

/** `apiLevel` applies to Android. */
export function setPlatform(platform: (typeof PLATFORMS)[number], apiLevel = 35): void {
	Object.defineProperties(Platform, {
		OS: { value: platform, configurable: true },
		Version: { value: platform === 'ios' ? '18.0' : apiLevel, configurable: true }
	})
}

export function selectByPlatform<Value>(values: { ios: Value; android: Value }): Value {
	return Platform.OS === 'ios' ? values.ios : values.android
}

export function createCodedError(code: string, message = code): Error {
	return Object.assign(new Error(message), { code })
}

export function createStorageFullError(): Error {
	const message = selectByPlatform({
		ios: 'The file couldn’t be saved because there isn’t enough space.',
		android: 'java.io.IOException: write failed: ENOSPC (No space left on device)'
	})
	return createCodedError('ERR_UNEXPECTED', message)
}
