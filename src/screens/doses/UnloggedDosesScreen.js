import { useNavigation } from '@react-navigation/native';
import { FlatList, RefreshControl, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppButton } from '../../components/common/AppButton';
import { AppText } from '../../components/common/AppText';
import { EmptyState } from '../../components/common/EmptyState';
import { PressGuard } from '../../components/common/PressGuard';
import { DoseGroupCard } from '../../components/doses/DoseGroupCard';
import { useHomeDoses } from '../../components/home/useHomeDoses';
import { Screen } from '../../components/layout/Screen';
import { contentStyles } from '../../components/layout/ScrollContent';
import { SPACING } from '../../config/theme';
import { groupDosesByTime } from '../../domain/doses/doseGroups';
import { EARLIER_DAY_COUNT } from '../../domain/doses/homeDoses';
import { useRefresh } from '../../hooks/useRefresh';

/** The past week's unlogged doses that have left Home, newest first, each with its buttons. */
export function UnloggedDosesScreen() {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const refreshProps = useRefresh();
  const { earlierDoses } = useHomeDoses();

  return (
    <Screen title="Not logged" isScrollable={false}>
      <PressGuard layoutKey={earlierDoses.length} style={styles.list}>
        <FlatList
          data={groupDosesByTime(earlierDoses).reverse()}
          keyExtractor={group => group.scheduledAt}
          renderItem={({ item }) => <DoseGroupCard doses={item.doses} />}
          initialNumToRender={4}
          ListHeaderComponent={
            earlierDoses.length > 0 ? (
              <AppText color="onSurfaceVariant">
                Record what happened to these doses. If you are unsure about a
                missed dose, ask your care team.
              </AppText>
            ) : null
          }
          ListEmptyComponent={
            <EmptyState
              title="Nothing left to log"
              message={`No dose of the last ${EARLIER_DAY_COUNT} days is waiting here.`}
            >
              <AppButton label="Done" onPress={navigation.goBack} />
            </EmptyState>
          }
          refreshControl={<RefreshControl {...refreshProps} />}
          contentContainerStyle={[
            contentStyles.content,
            { paddingBottom: insets.bottom + SPACING.xl },
          ]}
        />
      </PressGuard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
});
