import { shareAsync } from 'expo-sharing'

import type { ShareSheet } from '../shareSheet'
import { getStoredFile, requireFile } from './localFiles'

export const deviceShareSheet: ShareSheet = {
	async shareFile(path) {
		await shareAsync(requireFile(getStoredFile(path)).uri)
	}
}
