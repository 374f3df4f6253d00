import { createCaptureNotice } from './captureNotice'
import { PHOTOS_DESTINATION } from './destination'

const SAVED_TO_DRIVE = {
	kind: 'photo',
	destination: 'content://drive',
	destinationName: 'Sketches',
	error: null,
	isFallback: false
}

test('a saved capture names its destination', () => {
	const notice = createCaptureNotice(SAVED_TO_DRIVE, jest.fn())

	expect(notice).toEqual({ kind: 'success', title: 'Photo saved to Sketches' })
})

test('a fallback to Photos says that directory access has ended', () => {
	const outcome = { ...SAVED_TO_DRIVE, ...PHOTOS_DESTINATION, isFallback: true }

	const notice = createCaptureNotice(outcome, jest.fn())

	expect(notice.detail).toContain('Access to your folder has ended')
})

test('the action of a failure opens the queue', () => {
	const openQueue = jest.fn()

	createCaptureNotice({ ...SAVED_TO_DRIVE, error: 'timeout' }, openQueue).action.onPress()

	expect(openQueue).toHaveBeenCalledTimes(1)
})

test.each([
	['content://drive', 'The folder is out of space'],
	['photos', 'This phone is out of storage']
])('storageFull at %s reads "%s"', (destination, expected) => {
	const outcome = { ...SAVED_TO_DRIVE, destination, error: 'storageFull' }

	expect(createCaptureNotice(outcome, jest.fn()).detail).toContain(expected)
})
