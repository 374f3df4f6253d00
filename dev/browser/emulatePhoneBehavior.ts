import { TextInput } from 'react-native'

/** Closes the gaps between react-native-web and React Native that the app's libraries meet. */
export function emulatePhoneBehavior(): void {
	// The bottom sheet's text field calls this function, which react-native-web lacks.
	Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement })

	// A browser scrolls even a clipping view to reveal a focused field, which displaces a sheet.
	const undoClippedScroll = ({ target }: Event) => {
		const isClipping =
			target instanceof HTMLDivElement && getComputedStyle(target).overflow === 'hidden'
		if (isClipping) target.scrollTo(0, 0)
	}
	document.addEventListener('scroll', undoClippedScroll, { capture: true })
}
