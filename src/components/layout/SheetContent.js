import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../config/theme';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import { SheetTitle } from './SheetTitle';

/**
 * The scrolling content of a sheet or dialog: an optional icon tile, a title, a message, `children`.
 * Other props go to `SheetTitle`.
 */
export function SheetContent({ icon, tone, message, children, ...titleProps }) {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      contentContainerStyle={[
        styles.content,
        { paddingBottom: insets.bottom + SPACING.lg },
      ]}
    >
      {icon && <IconTile icon={icon} tone={tone} size={56} />}
      <SheetTitle {...titleProps} />
      {message ? <AppText>{message}</AppText> : null}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
