import { FlashList } from '@shopify/flash-list'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useLayoutSize } from '../../core/hooks/useLayoutSize'
import { SCREEN_MARGIN, WIDE_LAYOUT_WIDTH } from '../../core/theme/layout'
import { ReferenceTile, TILE_PADDING, type Tile } from './ReferenceTile'

type Props = { tiles: Tile[]; header?: ReactElement }

export function ReferenceGrid({ tiles, header }: Props) {
	const insets = useSafeAreaInsets()
	const [size, handleLayout] = useLayoutSize()
	return (
		<View onLayout={handleLayout} style={styles.container}>
			{size && (
				<FlashList
					data={tiles}
					numColumns={size.width < WIDE_LAYOUT_WIDTH ? 3 : 5}
					keyExtractor={tile => tile.id}
					renderItem={({ item }) => <ReferenceTile tile={item} />}
					maintainVisibleContentPosition={{ disabled: true }}
					ListHeaderComponent={header}
					contentContainerStyle={{
						paddingHorizontal: SCREEN_MARGIN - TILE_PADDING,
						paddingBottom: insets.bottom + SCREEN_MARGIN
					}}
				/>
			)}
		</View>
	)
}

const styles = StyleSheet.create({
	container: { flex: 1 }
})
