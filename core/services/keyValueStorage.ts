/** The subset of MMKV that the app uses. Every call is synchronous; `set` throws on failure. */
export interface KeyValueStorage {
	getString(key: string): string | undefined
	set(key: string, value: string): void
	remove(key: string): void
	getAllKeys(): string[]
}
