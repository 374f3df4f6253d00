import { fireEvent, render, screen } from '@testing-library/react-native'
import { Text } from 'react-native'

import { ErrorBoundary } from './ErrorBoundary'

function renderFailingTree() {
	jest.spyOn(console, 'error').mockImplementation(() => {})
	const Content = jest.fn(() => {
		throw new Error('Render failure')
	})
	render(
		<ErrorBoundary>
			<Content />
		</ErrorBoundary>
	)
	return Content
}

test('a render error shows the recovery screen', () => {
	renderFailingTree()

	expect(screen.getByText('Something went wrong')).toBeOnTheScreen()
})

test('Back to Home mounts the app again', () => {
	renderFailingTree().mockImplementation(() => <Text>Home</Text>)

	fireEvent.press(screen.getByRole('button', { name: 'Back to Home' }))

	expect(screen.getByText('Home')).toBeOnTheScreen()
})
