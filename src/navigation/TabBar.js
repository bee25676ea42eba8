import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Icon } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { RADII, TAB_BAR_HEIGHT } from '../config/theme';
import { useAppTheme } from '../hooks/useAppTheme';

/** The dashboard's tab bar. */
export function TabBar({ state, descriptors, navigation, insets }) {
  const { colors } = useAppTheme();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          backgroundColor: colors.surface,
          borderColor: colors.outlineVariant,
        },
      ]}
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'onSurfaceVariant';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={route.name}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
            contentStyle={styles.tabContent}
          >
            <View
              style={[
                styles.indicator,
                isSelected && { backgroundColor: colors.primaryContainer },
              ]}
            >
              <Icon
                name={descriptors[route.key].options.icon}
                size={24}
                color={color}
              />
            </View>
            <AppText
              variant="chip"
              color={color}
              allowFontScaling={false}
              style={styles.label}
            >
              {route.name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, height: TAB_BAR_HEIGHT },
  tabContent: { alignItems: 'center', justifyContent: 'center', gap: 2 },
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    overflow: 'hidden',
  },
  label: { fontSize: 12 },
});
