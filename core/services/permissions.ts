/** `photoLibrary` is add-only access. */
export type PermissionKind = 'camera' | 'microphone' | 'photoLibrary'

/** The system prompt can be shown again for `denied`; only system settings can change `blocked`. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied' | 'blocked'

export interface Permissions {
	getStatus(kind: PermissionKind): Promise<PermissionStatus>
	/** Shows the system prompt if the system allows it, and returns the resulting status. */
	requestAccess(kind: PermissionKind): Promise<PermissionStatus>
	openSystemSettings(): Promise<void>
}
