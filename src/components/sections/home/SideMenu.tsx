import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Animated from 'react-native-reanimated'
import { AccountBadge } from '@/components/features/accounts/AccountBadge'
import { MenuItem } from '@/components/features/menu/MenuItem'
import type { FocusHandle } from '@/components/primitives/Focusable'
import { FocusGroup } from '@/components/primitives/FocusGroup'
import { FocusTransparentView } from '@/components/primitives/FocusTransparentView'
import type { IconName } from '@/components/primitives/Icon'
import { Logo } from '@/components/primitives/Logo'
import { useFollows } from '@/hooks/useFollows'
import { useMenuFocus } from '@/hooks/useMenuFocus'
import { useMotion } from '@/hooks/useMotion'
import { useBackKey } from '@/hooks/useRemote'
import { useVisibleItems } from '@/hooks/useVisibleItems'
import { openHomeTab, openUserSelect } from '@/navigation/actions'
import type { HomeTab } from '@/navigation/routes'
import { createStyles } from '@/tokens/styles'
import { colors, fadeIn, fill, layout, spacing } from '@/tokens/theme'

type Props = { tabs: { id: HomeTab; icon: IconName }[]; selectedTab: HomeTab }

export function SideMenu({ tabs, selectedTab }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const animation = useMotion(fadeIn)
  const { hasFocus, isExpanded, focusHandlers, focusContent } = useMenuFocus(selectedTab)
  const selectedItemRef = useRef<FocusHandle>(null)
  useBackKey(hasFocus ? undefined : () => selectedItemRef.current?.requestFocus())
  const liveCount = useVisibleItems(useFollows().data?.streams.firstPage.items).length

  return (
    <>
      {isExpanded && (
        <FocusTransparentView style={styles.overlay}>
          <Animated.View style={[styles.scrim, animation]}>
            <View style={styles.panel} />
          </Animated.View>
        </FocusTransparentView>
      )}
      <View style={styles.logo}>
        <Logo hasName={isExpanded} />
      </View>
      <FocusGroup
        role="menu"
        aria-label={t('common.menu.title')}
        trap={['up', 'down']}
        style={styles.menu}
      >
        {tabs.map(({ id, icon }) => (
          <MenuItem
            key={id}
            {...focusHandlers}
            ref={id === selectedTab ? selectedItemRef : undefined}
            label={t(`common.menu.${id}`)}
            icon={icon}
            liveCount={id === 'following' ? liveCount : undefined}
            isExpanded={isExpanded}
            isSelected={id === selectedTab}
            focusPriority={id === selectedTab ? 'fallback' : undefined}
            onPress={() => (id === selectedTab ? focusContent() : openHomeTab(id))}
          />
        ))}
        <MenuItem
          {...focusHandlers}
          label={t('common.menu.users')}
          icon="users"
          isExpanded={isExpanded}
          onPress={openUserSelect}
        />
      </FocusGroup>
      <AccountBadge isExpanded={isExpanded} />
    </>
  )
}

const useStyles = createStyles({
  overlay: { ...fill, pointerEvents: 'none' },
  scrim: { ...fill, backgroundColor: colors.lightScrim },
  panel: {
    width: layout.expandedMenuWidth,
    height: '100%',
    borderRightWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.raised,
  },
  logo: { position: 'absolute', top: layout.overscanY, left: spacing.xxl },
  menu: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: layout.menuWidth,
    gap: 2,
    paddingTop: 112,
    paddingLeft: 20,
  },
})
