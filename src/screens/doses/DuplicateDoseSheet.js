import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useCareTeamCall } from '../../components/careTeam/useCareTeamCall';
import { AppButton } from '../../components/common/AppButton';
import { ListCard } from '../../components/common/ListCard';
import { DoseLogRow } from '../../components/doses/DoseLogRow';
import { MissingDoseSheet } from '../../components/doses/MissingDoseSheet';
import { TimeZoneNote } from '../../components/doses/TimeZoneNote';
import { Sheet } from '../../components/layout/Sheet';
import { SPACING } from '../../config/theme';
import {
  formatNameAndAmount,
  formatTimePhrase,
  formatRepetitionCount,
} from '../../domain/doses/doseDescriptions';
import {
  findUnansweredDuplicate,
  listAdministrations,
} from '../../domain/doses/doseLogs';
import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCaregiverName } from '../../hooks/useCaregiverName';
import { useDose } from '../../hooks/useDoses';
import { useFormatters } from '../../hooks/useFormatters';
import { usePressGuard } from '../../hooks/usePressGuard';
import { useServices } from '../../hooks/useServices';

function describeDuplicate(doseLogs, getCaregiverName) {
  const duplicate = findUnansweredDuplicate(doseLogs);
  const count = listAdministrations(doseLogs).length;
  if (!duplicate) {
    return count > 1
      ? {
          title: `This dose was given ${formatRepetitionCount(count)}`,
          advice: 'Follow your care team’s instructions.',
          isResolved: false,
        }
      : {
          title: count === 1 ? 'This dose was given once' : 'No longer logged',
          advice: 'There is nothing more to answer.',
          isResolved: true,
        };
  }
  const names = [duplicate.earlierLog, duplicate.doseLog].map(log =>
    getCaregiverName(log.loggedBy),
  );
  const scope =
    count > 2 ? ` Answer first for ${names[0]}’s and ${names[1]}’s logs.` : '';
  return {
    title: `This dose was logged ${formatRepetitionCount(count)}`,
    advice: `Check with each other. If it was given twice, follow your care team’s instructions.${scope}`,
    isResolved: false,
  };
}

function DuplicateDoseContent({ dose }) {
  const navigation = useNavigation();
  const { doses } = useServices();
  const formatters = useFormatters();
  const careTeamCall = useCareTeamCall();
  const [runAction] = useAction();
  const duplicate = findUnansweredDuplicate(dose.doseLogs);
  const { title, advice, isResolved } = describeDuplicate(
    dose.doseLogs,
    useCaregiverName(),
  );
  // The sheet opens without user input, so a press in progress must not answer it.
  const isGuarded = usePressGuard(duplicate?.doseLog.id, {
    isInitiallyGuarded: true,
  });
  useAnnouncement(title);

  function renderAnswerButton(label, wasGivenTwice) {
    return (
      <AppButton
        label={label}
        variant="outlined"
        isDisabled={isGuarded}
        onPress={() =>
          runAction(() =>
            doses.answerDuplicate({ ...duplicate, wasGivenTwice }),
          )
        }
      />
    );
  }

  return (
    <Sheet
      icon={isResolved ? 'check-bold' : 'alert-outline'}
      tone={isResolved ? 'primary' : 'warning'}
      title={title}
      message={`${formatNameAndAmount(dose)}, due ${formatTimePhrase(dose.scheduledAt, formatters)}. ${advice}`}
    >
      <TimeZoneNote />
      <ListCard>
        {dose.doseLogs.map(doseLog => (
          <DoseLogRow key={doseLog.id} doseLog={doseLog} dose={dose} />
        ))}
      </ListCard>
      <View style={styles.buttons}>
        {duplicate ? (
          <>
            {renderAnswerButton('It was given once', false)}
            {renderAnswerButton('It was given twice', true)}
          </>
        ) : (
          <AppButton
            label="Done"
            variant={isResolved ? 'filled' : 'outlined'}
            isDisabled={isGuarded}
            onPress={navigation.goBack}
          />
        )}
        {!isResolved && <AppButton {...careTeamCall} isDisabled={isGuarded} />}
      </View>
    </Sheet>
  );
}

/** The `DuplicateDose` route: every log of a dose that was logged twice, and the two answers. */
export function DuplicateDoseSheet({ route }) {
  const dose = useDose(route.params);
  return dose?.doseLogs.length > 0 ? (
    <DuplicateDoseContent dose={dose} />
  ) : (
    <MissingDoseSheet />
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm },
});
