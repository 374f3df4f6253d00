import { cameraText } from '../../i18n/cameraText'
import { commonText } from '../../i18n/commonText'
import type { PermissionStatus } from '../../services/permissions'
import { useServices } from '../../services/ServicesContext'
import { useStores } from '../../store/StoresContext'
import { Banner } from '../Banner'
import { Button } from '../Button'
import { StepList } from '../StepList'
import { CameraMessage } from './CameraMessage'

type Props = { status: Exclude<PermissionStatus, 'granted'>; onClose: () => void }

export function CameraPermissionMessage({ status, onClose }: Props) {
	const services = useServices()
	const { permissions } = useStores()
	const requestAccess = () => permissions.requestAccess('camera')

	if (status === 'undetermined') {
		return (
			<CameraMessage
				illustration="camera"
				title={cameraText.requestTitle}
				message={cameraText.reason}
				details={<Banner icon="shield-check-outline" text={cameraText.privacy} />}
				actions={<Button label={cameraText.request} onPress={requestAccess} />}
				onClose={onClose}
			/>
		)
	}
	return (
		<CameraMessage
			illustration="cameraAccess"
			title={cameraText.deniedTitle}
			message={cameraText.reason}
			details={<StepList steps={cameraText.settingsSteps} />}
			actions={
				<>
					<Button
						label={commonText.openSettings}
						onPress={() => services.permissions.openSystemSettings()}
					/>
					{status === 'denied' && (
						<Button variant="neutral" label={cameraText.askAgain} onPress={requestAccess} />
					)}
				</>
			}
			onClose={onClose}
		/>
	)
}
