import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import {
  sortTimelineItems,
  toTimelineItem,
} from '../../domain/activity/timeline';
import { useAction } from '../../hooks/useAction';
import { useAppTheme } from '../../hooks/useAppTheme';
import { usePatient } from '../../hooks/usePatient';
import { useServices } from '../../hooks/useServices';
import { AppButton } from '../common/AppButton';
import { AppText } from '../common/AppText';
import { ListCard } from '../common/ListCard';
import { SectionHeader } from '../common/SectionHeader';
import { ActivityRow } from './ActivityRow';

/** `events`, which are some or all of `unseenEvents`, and the button that marks all as seen. */
export function UnseenSection({ events, unseenEvents, context }) {
  const { colors } = useAppTheme();
  const { id: patientId } = usePatient();
  const { records } = useServices();
  const [runAction, isSaving] = useAction();
  const items = sortTimelineItems(
    events.map(event => toTimelineItem('activityEvent', event)),
  );
  const omittedCount = unseenEvents.length - events.length;
  const markAsSeen = () =>
    runAction(() =>
      records.createRecord({
        patientId,
        entityType: 'activityReceipt',
        fields: { seenThrough: unseenEvents[0].createdAt },
      }),
    );

  return (
    <View style={styles.section}>
      <SectionHeader title="Since you last looked">
        <AppButton
          label="Mark as seen"
          variant="text"
          onPress={markAsSeen}
          isDisabled={isSaving}
          style={styles.button}
        />
      </SectionHeader>
      <ListCard style={{ borderColor: colors.onInfoContainer }}>
        {items.map(item => (
          <ActivityRow
            key={item.records[0].id}
            item={item}
            context={context}
            hasDay
          />
        ))}
      </ListCard>
      {omittedCount > 0 && (
        <AppText variant="secondary">{`And ${omittedCount} more, in the list below.`}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs, paddingBottom: SPACING.md },
  button: { marginHorizontal: -SPACING.lg },
});
