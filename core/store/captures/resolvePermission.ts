import type { PermissionKind, PermissionStatus } from '../../services/permissions'
import type { Stores } from '../stores'

/**
 * Requests the permission `kind`. On iOS a request waits behind a running copy, which can take
 * minutes, so during one this returns the cached status if no prompt could change it.
 */
export async function resolvePermission(
	{ captures, permissions }: Pick<Stores, 'captures' | 'permissions'>,
	kind: PermissionKind
): Promise<PermissionStatus> {
	const cachedStatus = permissions.getSnapshot()[kind]
	const isCopying = captures.getSnapshot().copyingIds.length > 0
	if (isCopying && (cachedStatus === 'granted' || cachedStatus === 'blocked')) return cachedStatus
	return permissions.requestAccess(kind)
}
