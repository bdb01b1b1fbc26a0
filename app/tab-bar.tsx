import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { playSelectionHaptic } from '@/lib/haptics';

const TABS = [
  { name: 'Shop', icon: 'globe', labelKey: 'common.tabs.shop' },
  { name: 'MyEsims', icon: 'cellular', labelKey: 'common.tabs.esims' },
  { name: 'Refer', icon: 'gift', labelKey: 'common.tabs.refer' },
  { name: 'Account', icon: 'person-circle', labelKey: 'common.tabs.account' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();

  function selectTab(name: string): void {
    playSelectionHaptic();
    // `useScrollToTop` listens for this event.
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-surface px-1"
      style={{ paddingBottom: Math.max(insets.bottom - 6, 4) }}
    >
      {TABS.map(({ name, icon, labelKey }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? 'accent' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            label={t(labelKey)}
            aria-selected={isSelected}
            onPress={() => selectTab(name)}
            className="flex-1 items-center gap-0.5 pb-1 pt-2"
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
            <Text
              variant="label"
              weight={isSelected ? 'bold' : 'semibold'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={{ fontSize: 11, letterSpacing: 0 }}
            >
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
