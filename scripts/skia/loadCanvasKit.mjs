import CanvasKitInit from 'canvaskit-wasm/full'

// Skia's headless build reads this global, so Node loads this module before the script.
globalThis.CanvasKit = await CanvasKitInit()
