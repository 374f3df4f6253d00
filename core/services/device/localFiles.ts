import { File, Paths } from 'expo-file-system'

import { ServiceError } from '../serviceError'

export function getStoredFile(path: string): File {
	return new File(Paths.document, path)
}

export function requireFile(file: File): File {
	if (!file.exists) throw new ServiceError('fileMissing', `No file exists at uri=${file.uri}`)
	return file
}
