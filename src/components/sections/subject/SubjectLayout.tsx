import { Image } from 'expo-image'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Gradient } from '@/components/primitives/Gradient'
import { useMotion } from '@/hooks/useMotion'
import { createStyles } from '@/tokens/styles'
import { fill, layout, motion, spacing } from '@/tokens/theme'

const HEADER_HEIGHT = 216
const BLUR_RADIUS = 24

/** Lets the last row under the header scroll to the top. */
export const ROWS_END_PADDING = 114

type Props = {
  backdropUrl?: string
  /** For a picture whose detail would compete with the header, such as a frame of a stream. */
  isBackdropBlurred?: boolean
  header: ReactNode
  children: ReactNode
}

/** The Channel and Game screens: a fixed header over a picture, and rows below it. */
export function SubjectLayout({ backdropUrl, isBackdropBlurred = false, header, children }: Props) {
  const styles = useStyles()
  const transitionMs = useMotion(motion.layerMs)
  return (
    <>
      {backdropUrl ? (
        <View style={styles.backdrop}>
          <Image
            source={backdropUrl}
            cachePolicy="memory"
            blurRadius={isBackdropBlurred ? BLUR_RADIUS : 0}
            transition={transitionMs}
            style={styles.image}
          />
          <Gradient from="left" style={styles.leftFade} />
          <Gradient from="top" style={styles.topFade} />
          <Gradient from="bottom" style={styles.bottomFade} />
        </View>
      ) : null}
      <View style={styles.header}>{header}</View>
      <View style={styles.rows}>{children}</View>
    </>
  )
}

const useStyles = createStyles({
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, height: 232 },
  // The clock and the description stay readable even over a white banner.
  image: { ...fill, opacity: 0.55 },
  leftFade: { top: 0, bottom: 0, left: 0, width: 860, opacity: 0.92 },
  topFade: { top: 0, left: 0, right: 0, height: 120, opacity: 0.5 },
  bottomFade: { bottom: -1, left: 0, right: 0, height: 130 },
  header: {
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    gap: 22,
    paddingTop: 36,
    paddingLeft: spacing.xxxl,
    paddingRight: layout.overscanX,
  },
  rows: { flex: 1, marginLeft: spacing.xxxl - layout.focusInset },
})
