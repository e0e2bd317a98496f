const COMMON_PROPS = {
  // The focus engine cannot move to a clipped view.
  removeClippedSubviews: false,
  snapToAlignment: 'item',
  showsHorizontalScrollIndicator: false,
  showsVerticalScrollIndicator: false,
} as const

/** The props of a list that scrolls to its focused `ScrollSnapItem`, by its direction. */
export const LIST_PROPS = {
  horizontal: { ...COMMON_PROPS, horizontal: true },
  // On a TV, FlatList sits in an unstyled focus guide, where flex gives it no height.
  vertical: { ...COMMON_PROPS, style: { height: '100%' } },
} as const
