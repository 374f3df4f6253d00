import { useAppNavigation } from '../../core/navigation/routes'
import { useStores } from '../../core/store/StoresContext'

/** Returns a function that goes to Home and deletes the scan with its files. */
export function useCloseScan(): () => void {
	const store = useStores().scan
	const navigation = useAppNavigation()
	return () => {
		if (!navigation.isFocused()) return
		navigation.popToTop()
		store.deleteRecord()
	}
}
