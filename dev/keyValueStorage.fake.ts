import type { KeyValueStorage } from '../core/services/keyValueStorage'
import { FakeSettingsStore } from './FakeSettingsStore'

export class FakeKeyValueStorage implements KeyValueStorage {
	/** Makes `set` throw, as MMKV does on a full disk, while files can still be written. */
	failWrites = false
	/** The number of successful `set` and `remove` calls. */
	writeCount = 0

	constructor(
		private readonly settings = new FakeSettingsStore(),
		private readonly values = new Map<string, string>()
	) {}

	getString(key: string): string | undefined {
		return this.values.get(key)
	}

	set(key: string, value: string): void {
		if (this.failWrites || value.length > this.settings.getSnapshot().freeByteCount) {
			throw new Error(`Failed to set value for key "${key}"!`)
		}
		this.values.set(key, value)
		this.writeCount += 1
	}

	remove(key: string): void {
		this.values.delete(key)
		this.writeCount += 1
	}

	getAllKeys(): string[] {
		return [...this.values.keys()]
	}
}
