import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { commonText } from '../../i18n/commonText'
import { signatureText } from '../../i18n/signatureText'
import { useServices } from '../../services/ServicesContext'
import { useStores } from '../../store/StoresContext'
import { useSnapshot } from '../../store/useSnapshot'
import { Button } from '../Button'
import { DoubleTapBlocker } from '../DoubleTapBlocker'
import { Sheet } from '../Sheet'
import { saveOrNotify } from '../toast/saveOrNotify'
import { showToast } from '../toast/showToast'
import { ToolButton } from '../ToolButton'
import { SignaturePad } from './SignaturePad'
import { SignaturePadModel } from './SignaturePadModel'

type Props = { onClose: () => void }

function SignatureEditor({ onClose }: Props) {
	const services = useServices()
	const store = useStores().signature
	const [model] = useState(() => new SignaturePadModel(services, store, showToast))
	const [hasSavedSignature] = useState(store.getSnapshot().record !== null)
	const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false)
	const { strokePaths, imported, isImporting } = useSnapshot(model)
	const isEmpty = strokePaths.length === 0 && !imported
	const tools = [
		{ icon: 'undo', label: commonText.undo, disabled: isEmpty, onPress: () => model.undoEdit() },
		{
			icon: 'eraser',
			label: signatureText.clear,
			disabled: isEmpty,
			onPress: () => model.clearPad()
		},
		{
			icon: 'image-outline',
			label: signatureText.importPhoto,
			onPress: () => model.importSignature('gallery')
		},
		{
			icon: 'folder-outline',
			label: signatureText.importFile,
			onPress: () => model.importSignature('file')
		}
	] as const

	function saveSignature() {
		if (model.saveSignature()) onClose()
	}

	function removeSignature() {
		if (!isConfirmingRemoval) setIsConfirmingRemoval(true)
		else if (saveOrNotify(() => store.deleteRecord(), showToast)) onClose()
	}

	return (
		<>
			<SignaturePad model={model} />
			<View style={styles.tools}>
				{tools.map(tool => (
					<ToolButton key={tool.label} {...tool} fill="surfaceMuted" style={styles.tool} />
				))}
			</View>
			<Button
				label={signatureText.save}
				disabled={isEmpty || isImporting}
				onPress={saveSignature}
			/>
			{hasSavedSignature && (
				<View>
					<Button
						variant="danger"
						compact
						label={isConfirmingRemoval ? signatureText.confirmRemove : signatureText.remove}
						onPress={removeSignature}
					/>
					{isConfirmingRemoval && <DoubleTapBlocker />}
				</View>
			)}
		</>
	)
}

/** Draws, imports or removes the stored signature. */
export function SignatureSheet({ onClose }: Props) {
	return (
		<Sheet title={signatureText.title} hint={signatureText.hint} onClose={onClose}>
			<SignatureEditor onClose={onClose} />
		</Sheet>
	)
}

const styles = StyleSheet.create({
	tools: { flexDirection: 'row', gap: 8 },
	tool: { flexGrow: 1 }
})
