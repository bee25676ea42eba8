import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../config/theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { PatientCaption } from './PatientCaption';

/** A pushed screen's back or close button, its title and an optional `action`. */
export function ScreenHeader({ title, action, isModal = false }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + SPACING.xs }]}>
      <IconButton
        icon={isModal ? 'close' : 'arrow-left'}
        label={isModal ? 'Close' : 'Back'}
        color="onSurface"
        onPress={navigation.goBack}
      />
      <View style={styles.title}>
        <AppText variant="sectionTitle" numberOfLines={2}>
          {title}
        </AppText>
        <PatientCaption title={title} />
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
  },
  title: { flex: 1 },
});
