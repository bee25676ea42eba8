import { StyleSheet, View } from 'react-native';
import { SPACING, TOUCH_TARGET_SIZE } from '../../config/theme';
import { useFontScale } from '../../hooks/useFontScale';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

const MINIMUM_TEXT_WIDTH = 136;

/**
 * A row: `leading` or an `icon` tile, then `title`, `subtitle` and `children`. `badge` sits beside
 * the text and drops below it when space is short. `trailing` is decoration inside the pressable
 * area (by default a chevron); `action` is a button of its own outside that area. Large text
 * takes the space of the icon tile.
 */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  badge,
  trailing,
  action,
  onPress,
  hasChevron = Boolean(onPress) && !trailing && !action,
  isDestructive = false,
  children,
  ...props
}) {
  const { fontScale, isLargeText } = useFontScale();
  const content = (
    <>
      {leading}
      {icon && !isLargeText && (
        <IconTile icon={icon} tone={isDestructive ? 'error' : tone} />
      )}
      <View style={styles.middle}>
        <View
          style={[styles.text, { flexBasis: MINIMUM_TEXT_WIDTH * fontScale }]}
        >
          <AppText
            variant="rowTitle"
            color={isDestructive ? 'error' : undefined}
          >
            {title}
          </AppText>
          {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
          {children}
        </View>
        {badge}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" />}
    </>
  );
  const contentStyle = [styles.content, action && styles.contentBeforeAction];

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          onPress={() => onPress()}
          style={styles.main}
          contentStyle={contentStyle}
          {...props}
        >
          {content}
        </Touchable>
      ) : (
        <View style={[styles.main, contentStyle]} {...props}>
          {content}
        </View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  contentBeforeAction: { paddingRight: 0 },
  middle: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  // Yoga ignores the `flexBasis` of a row's only child that both grows and shrinks.
  text: { flexGrow: 1, maxWidth: '100%', gap: 2 },
  action: { marginRight: SPACING.sm, marginLeft: SPACING.xs },
});
