type Resource = { dispose(): void }

/** Returns `resource` and disposes it when the enclosing `withDisposalScope` call ends. */
export type TrackResource = <T extends Resource>(resource: T) => T

/** Runs `action`, then disposes every resource that it tracked, also if it throws. */
export function withDisposalScope<Result>(action: (track: TrackResource) => Result): Result {
	const resources: Resource[] = []
	try {
		return action(resource => {
			resources.push(resource)
			return resource
		})
	} finally {
		for (const resource of resources.reverse()) resource.dispose()
	}
}
