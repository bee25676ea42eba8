import { StyleSheet, View } from 'react-native';
import { SPACING, TONES } from '../../config/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';

const DEFAULT_ICONS = {
  error: 'alert-circle-outline',
  warning: 'alert-outline',
};

/** A tinted message. `children` follow it, for buttons. `isAnnounced` has the screen reader speak it. */
export function Banner({
  tone = 'info',
  icon,
  title,
  message,
  isAnnounced = false,
  children,
  ...props
}) {
  const { foreground } = TONES[tone];
  useAnnouncement(
    isAnnounced ? [title, message].filter(Boolean).join('. ') : null,
  );
  return (
    <Card tone={tone} {...props}>
      <View style={styles.row}>
        <Icon
          name={icon ?? DEFAULT_ICONS[tone] ?? 'information-outline'}
          size={title ? 24 : 20}
          color={foreground}
        />
        <View style={styles.text}>
          {title ? (
            <AppText variant="rowTitle" color={foreground}>
              {title}
            </AppText>
          ) : null}
          {message ? (
            <AppText variant="secondary" color={foreground}>
              {message}
            </AppText>
          ) : null}
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
});
