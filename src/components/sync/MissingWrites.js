import { useNavigation } from '@react-navigation/native';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { useSelector } from 'react-redux';
import { formatCount, formatList, joinDetails } from '../../domain/format/text';
import { useAction } from '../../hooks/useAction';
import { useDialogs } from '../../hooks/useDialogs';
import { useFormatters } from '../../hooks/useFormatters';
import { usePatient } from '../../hooks/usePatient';
import { useServices } from '../../hooks/useServices';
import { selectMissingWrites } from '../../store/selectors/syncSelectors';
import { AppButton } from '../common/AppButton';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { MAXIMUM_ROW_COUNT, OPERATION_LABELS } from './mutationLists';
import { WriteCard } from './WriteCard';

function MissingWritesFrame({ renderContent }) {
  const { id: patientId } = usePatient();
  const writes = useSelector(state => selectMissingWrites(state, patientId));
  if (writes.length === 0) {
    return null;
  }
  const names = formatList(uniq(writes.map(({ userName }) => userName)));
  return (
    <Banner
      tone="warning"
      icon="backup-restore"
      title={`${formatCount(writes.length, 'entry is', 'entries are')} still missing`}
      message={`The backup lacks what ${names} entered last. It comes back when they open Goldcrest.`}
      isAnnounced
    >
      {renderContent(writes)}
    </Banner>
  );
}

/** Counts the other caregivers' writes that a restore lost, and leads to their list. */
export function MissingWritesBanner() {
  const navigation = useNavigation();
  return (
    <MissingWritesFrame
      renderContent={() => (
        <AppButton
          label="See what’s missing"
          variant="outlined"
          onPress={() => navigation.navigate('SyncStatus')}
        />
      )}
    />
  );
}

/** Lists the other caregivers' writes that a restore lost, newest first. */
export function MissingWritesList() {
  const { id: patientId } = usePatient();
  const { sync } = useServices();
  const { confirm } = useDialogs();
  const { formatDayAndTime } = useFormatters();
  const [runAction] = useAction();

  async function clearList() {
    const isConfirmed = await confirm({
      title: 'Clear this list?',
      message:
        'This phone may have the only copy. Its doses will no longer warn you that someone logged them.',
      confirmLabel: 'Clear list',
      isDestructive: true,
    });
    if (isConfirmed) {
      await sync.dismissLostWrites(patientId);
    }
  }

  function renderContent(writes) {
    const hiddenCount = writes.length - MAXIMUM_ROW_COUNT;
    return (
      <>
        {sortBy(writes, 'updatedAt')
          .slice(-MAXIMUM_ROW_COUNT)
          .reverse()
          .map(write => (
            <WriteCard
              key={`${write.record.id} ${write.updatedAt}`}
              {...write}
              subtitle={joinDetails([
                `${OPERATION_LABELS[write.operation]} by ${write.userName}`,
                formatDayAndTime(write.updatedAt),
              ])}
            />
          ))}
        {hiddenCount > 0 && (
          <AppText color="onWarningContainer">{`And ${formatCount(hiddenCount, 'earlier entry', 'earlier entries')}.`}</AppText>
        )}
        <AppButton
          label="Clear this list"
          variant="outlined"
          onPress={() => runAction(clearList)}
        />
      </>
    );
  }

  return <MissingWritesFrame renderContent={renderContent} />;
}
