import type { KeyValueStorage } from '../core/services/keyValueStorage'

export class FakeKeyValueStorage implements KeyValueStorage {
	/** Makes `set` throw, as MMKV does on a full disk. */
	failWrites = false
	private readonly values = new Map<string, string>()

	getString(key: string): string | undefined {
		return this.values.get(key)
	}

	set(key: string, value: string): void {
		if (this.failWrites) throw new Error(`Failed to set value for key "${key}"!`)
		this.values.set(key, value)
	}

	remove(key: string): void {
		this.values.delete(key)
	}

	getAllKeys(): string[] {
		return [...this.values.keys()]
	}
}
