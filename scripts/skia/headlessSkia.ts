// Skia's documented entry point for Node. The adjacent tsconfig.json resolves the package name to
// this file, so that scripts and benchmarks run the app's imaging code unchanged.
import { getSkiaExports } from '@shopify/react-native-skia/lib/commonjs/headless'

export * from '@shopify/react-native-skia/lib/commonjs/headless'
export const { Skia } = getSkiaExports()
