import { fireEvent, render, screen } from '@testing-library/react-native'

import { computePreviewLayout } from './previewImages'
import { ScanPreview } from './ScanPreview'

const PLACEMENT = { x: 0.5, y: 0.5, scale: 1, angleDeg: 0 }
const COMPOSITION = {
	layout: computePreviewLayout(null, 0.75, 400),
	frameUri: null,
	artworkUri: 'file:///artwork.jpg',
	signature: { uri: 'file:///signature.png', aspectRatio: 3 }
}

jest.useFakeTimers()

test.each([
	['Move up', { y: 0.45 }],
	['Make larger', { scale: 1.2 }],
	['Rotate left', { angleDeg: -5 }]
])('the accessibility action "%s" changes the signature by %j', (actionName, expectedChanges) => {
	const onPlacementChange = jest.fn()
	render(
		<ScanPreview
			composition={COMPOSITION}
			storedPlacement={PLACEMENT}
			wallSize={{ width: 390, height: 390 }}
			onPlacementChange={onPlacementChange}
		/>
	)

	fireEvent(screen.getByLabelText(/Your signature/), 'accessibilityAction', {
		nativeEvent: { actionName }
	})

	expect(onPlacementChange).toHaveBeenCalledWith({ ...PLACEMENT, ...expectedChanges })
})
