import { Component, type ReactNode } from 'react'

import { RecoveryScreen } from './RecoveryScreen'

/** Replaces a tree that failed to render. Restarting remounts it; the stores are unaffected. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
	override state = { hasError: false }

	static getDerivedStateFromError() {
		return { hasError: true }
	}

	override render() {
		if (!this.state.hasError) return this.props.children
		return <RecoveryScreen onRestart={() => this.setState({ hasError: false })} />
	}
}
