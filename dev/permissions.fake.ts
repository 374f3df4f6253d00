import type { PermissionKind, Permissions, PermissionStatus } from '../core/services/permissions'
import type { FakeSettingsStore } from './FakeSettingsStore'

export class FakePermissions implements Permissions {
	/** The system prompts that were shown, in order. */
	readonly shownPrompts: PermissionKind[] = []
	systemSettingsOpenCount = 0

	constructor(private readonly settings: FakeSettingsStore) {}

	async getStatus(kind: PermissionKind): Promise<PermissionStatus> {
		return this.settings.getSnapshot()[`${kind}Permission`]
	}

	async requestAccess(kind: PermissionKind): Promise<PermissionStatus> {
		const status = await this.getStatus(kind)
		if (status === 'granted' || status === 'blocked') return status
		this.shownPrompts.push(kind)
		const answer = this.settings.getSnapshot()[`${kind}PromptAnswer`]
		this.settings.updateSettings({ [`${kind}Permission`]: answer })
		return answer
	}

	async openSystemSettings(): Promise<void> {
		this.systemSettingsOpenCount += 1
	}
}
