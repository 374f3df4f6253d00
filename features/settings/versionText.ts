import Constants from 'expo-constants'

import { aboutText } from '../../core/i18n/aboutText'

export const VERSION_TEXT = aboutText.version(Constants.expoConfig?.version ?? '')
