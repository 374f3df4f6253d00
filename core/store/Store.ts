/** Base class of stores and screen models: an immutable snapshot and its subscribers. */
export class Store<Snapshot extends object> {
	private readonly listeners = new Set<() => void>()

	constructor(private snapshot: Readonly<Snapshot>) {}

	readonly getSnapshot = (): Readonly<Snapshot> => this.snapshot

	readonly subscribe = (listener: () => void): (() => void) => {
		this.listeners.add(listener)
		return () => {
			this.listeners.delete(listener)
		}
	}

	protected updateSnapshot(changes: Partial<Snapshot>): void {
		this.snapshot = { ...this.snapshot, ...changes }
		this.listeners.forEach(listener => listener())
	}
}
