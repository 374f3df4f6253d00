import { withDisposalScope } from './disposalScope'

test('a tracked resource is disposed only after the action returns', () => {
	const resource = { dispose: jest.fn() }

	const callCountInScope = withDisposalScope(track => track(resource).dispose.mock.calls.length)

	expect(callCountInScope).toBe(0)
	expect(resource.dispose).toHaveBeenCalledTimes(1)
})

test('a tracked resource is disposed if the action throws', () => {
	const resource = { dispose: jest.fn() }
	const failAction = track => {
		track(resource)
		throw new Error('render failed')
	}

	expect(() => withDisposalScope(failAction)).toThrow('render failed')
	expect(resource.dispose).toHaveBeenCalledTimes(1)
})
