import { fireEvent, render, screen } from '@testing-library/react-native'

import { ServicesContext } from '../../../core/services/ServicesContext'
import { createPhotographedScan } from '../../../dev/jest/scanFixtures'
import { CornerEditor } from './CornerEditor'

afterEach(() => jest.useRealTimers())

test('an accessibility action moves one corner', async () => {
	const { services, getScan } = await createPhotographedScan({ scene: 'lowContrast' })
	const onChange = jest.fn()
	jest.useFakeTimers()
	render(
		<ServicesContext value={services}>
			<CornerEditor scan={getScan()} stageSize={{ width: 390, height: 500 }} onChange={onChange} />
		</ServicesContext>
	)

	fireEvent(screen.getByLabelText(/Top left corner/), 'accessibilityAction', {
		nativeEvent: { actionName: 'Move right' }
	})

	const [, ...otherCorners] = getScan().corners
	expect(onChange).toHaveBeenCalledWith([{ x: expect.closeTo(0.11, 5), y: 0.1 }, ...otherCorners])
})
