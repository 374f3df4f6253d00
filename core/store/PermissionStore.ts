import type { PermissionKind, Permissions, PermissionStatus } from '../services/permissions'
import { Store } from './Store'

/** The status of each permission; null until it has been read. */
export class PermissionStore extends Store<Record<PermissionKind, PermissionStatus | null>> {
	constructor(private readonly permissions: Permissions) {
		super({ camera: null, microphone: null, photoLibrary: null })
	}

	async refreshStatuses(): Promise<void> {
		const [camera, microphone, photoLibrary] = await Promise.all([
			this.permissions.getStatus('camera'),
			this.permissions.getStatus('microphone'),
			this.permissions.getStatus('photoLibrary')
		])
		this.updateSnapshot({ camera, microphone, photoLibrary })
	}

	async requestAccess(kind: PermissionKind): Promise<PermissionStatus> {
		const status = await this.permissions.requestAccess(kind)
		this.updateSnapshot({ [kind]: status })
		return status
	}
}
