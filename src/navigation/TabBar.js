import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Icon } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { RADII, TAB_BAR_HEIGHT } from '../config/theme';
import { useAppTheme } from '../hooks/useAppTheme';

const Tab = memo(function TabContent({ name, icon, isSelected, navigation }) {
  const { colors } = useAppTheme();
  const color = isSelected ? 'primary' : 'onSurfaceVariant';
  return (
    <Touchable
      role="tab"
      aria-label={name}
      aria-selected={isSelected}
      onPress={() => navigation.navigate(name)}
      style={styles.tab}
      contentStyle={styles.tabContent}
    >
      <View
        style={[
          styles.indicator,
          isSelected && { backgroundColor: colors.primaryContainer },
        ]}
      >
        <Icon name={icon} size={24} color={color} />
      </View>
      <AppText
        variant="chip"
        color={color}
        allowFontScaling={false}
        style={styles.label}
      >
        {name}
      </AppText>
    </Touchable>
  );
});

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
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          name={route.name}
          icon={descriptors[route.key].options.icon}
          isSelected={index === state.index}
          navigation={navigation}
        />
      ))}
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
