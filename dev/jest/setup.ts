import { setUpTests } from 'react-native-reanimated'

setUpTests()

jest.mock(
	'react-native-safe-area-context',
	() => jest.requireActual('react-native-safe-area-context/jest/mock').default
)
jest.mock('react-native-nitro-modules', () => ({}))

// Only the device services import these modules. Screens render expo-image, so each test that
// needs its mock registers it.
jest.mock('expo-camera', () => jest.requireActual('./native/expoCamera.mock'))
jest.mock('expo-file-system', () => jest.requireActual('./native/expoFileSystem.mock'))
jest.mock('expo-image-manipulator', () => jest.requireActual('./native/expoImage.mock'))
