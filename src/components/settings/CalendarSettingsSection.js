import { useSelector } from 'react-redux';
import { formatCount, formatList, joinDetails } from '../../domain/format/text';
import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useServices';
import { selectSettings } from '../../store/selectors';
import { selectCalendarState } from '../../store/slices/calendarSlice';
import { CalendarProblemBanner } from '../calendar/CalendarProblemBanner';
import { CalendarStatusRow } from '../calendar/CalendarStatusRow';
import { useCalendarSetup } from '../calendar/useCalendarSetup';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';
import { SwitchRow } from '../common/SwitchRow';

function describeSavedEvents({ appointmentCount, doseTimeCount }) {
  const counts = [
    appointmentCount > 0 && formatCount(appointmentCount, 'appointment'),
    doseTimeCount > 0 && formatCount(doseTimeCount, 'dose time'),
  ].filter(Boolean);
  return formatList(counts) || 'Nothing coming up to save yet';
}

function describeCalendar({ title, accountName }) {
  return joinDetails([title, accountName !== title && accountName]);
}

function describeSync({ calendarSync, summary, syncProblem }) {
  if (!calendarSync) {
    return 'Appointments and the next 7 days of dose times';
  }
  if (summary) {
    return describeSavedEvents(summary);
  }
  return syncProblem ? 'Paused' : 'Saving…';
}

/** Settings' section for calendar sync: the toggle, the target, privacy and the last result. */
export function CalendarSettingsSection() {
  const { calendar, settings } = useServices();
  const { calendarSync, showMedicationNames } = useSelector(selectSettings);
  const { setupProblem, syncProblem, progress, summary, syncedAt } =
    useSelector(selectCalendarState);
  const { chooseCalendar, isChoosing } = useCalendarSetup();
  const [runAction] = useAction();
  // While sync is off, `syncProblem` means that events remain, which "Nothing was saved" would deny.
  const problem = calendarSync ? syncProblem : (syncProblem ?? setupProblem);
  const description = describeSync({ calendarSync, summary, syncProblem });
  useAnnouncement(calendarSync && summary ? `Calendar: ${description}` : null);

  return (
    <>
      <SectionHeader title="Calendar" />
      <ListCard>
        <SwitchRow
          icon="calendar-sync"
          tone="primary"
          title="Save to my calendar"
          subtitle={description}
          value={calendarSync || isChoosing}
          onChange={isOn =>
            isOn ? chooseCalendar() : runAction(calendar.disableSync)
          }
        />
        {calendarSync && (
          <ListRow
            icon="calendar"
            title="Calendar"
            subtitle={
              summary
                ? describeCalendar(summary.calendar)
                : 'Where events are saved'
            }
            onPress={chooseCalendar}
          />
        )}
        {calendarSync && (
          <SwitchRow
            icon={showMedicationNames ? 'eye-outline' : 'eye-off-outline'}
            title="Show medication names"
            subtitle={
              summary?.hasOtherNameSetting
                ? 'Events that another phone saved follow that phone’s setting'
                : 'Anyone who sees this calendar can read them'
            }
            value={showMedicationNames}
            onChange={isOn =>
              runAction(() =>
                settings.updateSettings({ showMedicationNames: isOn }),
              )
            }
          />
        )}
        {(progress || (calendarSync && syncedAt)) && (
          <CalendarStatusRow
            progress={progress}
            syncedAt={syncedAt}
            hasProblem={Boolean(problem)}
          />
        )}
      </ListCard>
      {problem && (
        <CalendarProblemBanner
          problem={problem}
          onChooseCalendar={chooseCalendar}
        />
      )}
    </>
  );
}
