html,
body,
#root {
	height: 100%;
}

body {
	overflow: hidden;
}

#root {
	display: flex;
}

#dev-panel {
	display: none;
}

/* react-native-safe-area-context reads the insets from the padding of this hidden element. */
.safe-area > div[style*='safe-area-inset-top'] {
	padding: 47px 0 34px !important;
}

@media (min-width: 821px) {
	body {
		display: flex;
		align-items: center;
		justify-content: center;
		gap: 32px;
		background: #dfe0e8;
	}

	#root,
	#dev-panel {
		height: min(844px, 100% - 32px);
	}

	#root {
		flex: none;
		width: 390px;
		border-radius: 36px;
		box-shadow: 0 0 0 6px #14161c;
		/* Clips the app and contains its fixed-position elements. */
		contain: paint;
	}

	#dev-panel {
		display: block;
		width: 360px;
		overflow-y: auto;
		color: #1d2030;
		font:
			13px/1.4 system-ui,
			sans-serif;
		accent-color: #1f6feb;
	}
}

#dev-panel {
	section {
		margin-bottom: 10px;
		padding: 12px 16px;
		border-radius: 14px;
		background: white;
	}

	h2 {
		margin: 0 0 4px;
		font-size: 14px;
	}

	label {
		display: flex;
		align-items: center;
		justify-content: space-between;
		gap: 12px;
		min-height: 30px;
	}

	select,
	input:not([type='checkbox']) {
		flex: none;
		width: 160px;
		font: inherit;
	}

	select,
	button {
		padding: 3px 8px;
		border: 1px solid #c9cbd6;
		border-radius: 7px;
		background: #f5f6fa;
		color: inherit;
		font: inherit;
	}

	figure {
		margin: 10px 0 0;
		overflow-wrap: anywhere;
	}

	img,
	video {
		max-width: 100%;
		max-height: 220px;
	}
}

/* A drag on a slider would start a browser scroll, during which touch moves are dropped. */
[role='slider'] {
	touch-action: none;
}

/* Expo's Fast Refresh badge would cover the app's bottom-left control. */
.__expo_fast_refresh {
	display: none !important;
}

/* As on a phone, a covered screen keeps its layout. Without it, a list would mount every row. */
#root [aria-hidden='true'][style*='display: none'] {
	display: flex !important;
	visibility: hidden;
}
