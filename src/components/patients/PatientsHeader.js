import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../../config/theme';
import { selectUser } from '../../store/selectors';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Touchable } from '../common/Touchable';

/** The Patients title and the user's avatar, which opens Settings. */
export function PatientsHeader() {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const displayName = useSelector(state => selectUser(state)?.displayName);
  return (
    <View style={[styles.header, { paddingTop: insets.top + SPACING.sm }]}>
      <AppText variant="screenTitle">Patients</AppText>
      <Touchable
        aria-label="Settings"
        onPress={() => navigation.navigate('Settings')}
        style={styles.avatar}
      >
        <Avatar name={displayName ?? ''} size={TOUCH_TARGET_SIZE} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  avatar: { borderRadius: RADII.pill },
});
