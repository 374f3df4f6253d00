import dayjs from 'dayjs'

import type { ShowNotice } from '../../core/components/toast/notice'
import { createSettingsAction } from '../../core/components/toast/settingsAction'
import { saveOrNotify } from '../../core/components/toast/saveOrNotify'
import { referenceText } from '../../core/i18n/referenceText'
import { describeImportError } from '../../core/imaging/import/describeImportError'
import type { PickerSource } from '../../core/services/imagePicker'
import { getErrorCode, ServiceError } from '../../core/services/serviceError'
import type { Services } from '../../core/services/services'
import type { Reference } from '../../core/storage/schemas/reference'
import type { ReferenceStore } from '../../core/store/ReferenceStore'
import { Store } from '../../core/store/Store'
import type { BuiltinReference } from './builtinReferences'
import {
	getBuiltinReferenceId,
	importBuiltinReference,
	importPickedReference
} from './importReference'

type Dependencies = {
	services: Pick<Services, 'fileStorage' | 'imageNormalizer' | 'imagePicker' | 'permissions'>
	references: ReferenceStore
	showNotice: ShowNotice
	onChosen: (reference: Reference) => void
}

/** Returns the references that are listed as recent, last used first. */
export function listRecentReferences(references: Iterable<Reference>): Reference[] {
	return [...references]
		.filter(reference => reference.lastUsedAt !== null)
		.sort((first, second) => dayjs(second.lastUsedAt).diff(first.lastUsedAt))
}

export class ReferencePickerModel extends Store<{ isImporting: boolean }> {
	constructor(private readonly dependencies: Dependencies) {
		super({ isImporting: false })
	}

	pickReference(source: PickerSource): Promise<void> {
		return this.runChoice(async () => {
			const picked = await this.dependencies.services.imagePicker.pickImage(source)
			return picked && importPickedReference(this.dependencies, source, picked)
		})
	}

	chooseBuiltin(builtin: BuiltinReference): Promise<void> {
		const existing = this.dependencies.references.findUsableReference(
			getBuiltinReferenceId(builtin)
		)
		if (existing) return this.chooseRecent(existing)
		return this.runChoice(() => importBuiltinReference(this.dependencies, builtin))
	}

	chooseRecent(reference: Reference): Promise<void> {
		const { references } = this.dependencies
		return this.runChoice(async () => {
			if (!references.findUsableReference(reference.id)) {
				throw new ServiceError('fileMissing', `No file at localUri=${reference.localUri}`)
			}
			references.saveReference({ ...reference, lastUsedAt: new Date().toISOString() })
			return reference
		})
	}

	removeRecent(reference: Reference): void {
		const { references, showNotice } = this.dependencies
		saveOrNotify(() => references.removeFromRecents(reference), showNotice)
	}

	/** Lists, as a recent reference, a picture that was picked while Android destroyed the activity. */
	async recoverPendingImage(): Promise<void> {
		try {
			const picked = await this.dependencies.services.imagePicker.takePendingImage()
			if (picked) await importPickedReference(this.dependencies, 'gallery', picked)
		} catch (error) {
			this.reportError(error)
		}
	}

	/** `getReference` resolves null if the user cancels. */
	private async runChoice(getReference: () => Promise<Reference | null>): Promise<void> {
		if (this.getSnapshot().isImporting) return
		this.updateSnapshot({ isImporting: true })
		try {
			const reference = await getReference()
			if (reference) this.dependencies.onChosen(reference)
		} catch (error) {
			this.reportError(error)
		} finally {
			this.updateSnapshot({ isImporting: false })
		}
	}

	private reportError(error: unknown): void {
		const { services, showNotice } = this.dependencies
		showNotice({
			kind: 'error',
			title: referenceText.importFailed,
			detail: describeImportError(error),
			action: createSettingsAction(getErrorCode(error), () =>
				services.permissions.openSystemSettings()
			)
		})
	}
}
