import { useNavigation } from '@react-navigation/native';
import { formatHoldPeriod } from '../../domain/medications/holds';
import { listOpenHolds } from '../../domain/medications/medications';
import { useCaregiverName } from '../../hooks/useCaregiverName';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useRecords } from '../../hooks/useRecords';
import { AppButton } from '../common/AppButton';
import { Banner } from '../common/Banner';
import { ButtonRow } from '../common/ButtonRow';
import { PendingBadge } from '../common/PendingBadge';
import { ConflictNotice } from '../sync/ConflictNotice';
import { MEDICATION_STATUSES } from './statuses';

function HoldBanner({ hold, isCurrent, children }) {
  const formatters = useFormatters();
  const getCaregiverName = useCaregiverName();
  const lines = [
    formatHoldPeriod(hold, formatters),
    hold.note,
    `Added by ${getCaregiverName(hold.by)}`,
  ];
  return (
    <>
      <ConflictNotice entityType="medicationHold" entityId={hold.id} />
      <Banner
        icon={isCurrent ? MEDICATION_STATUSES.held.icon : 'calendar-remove'}
        title={isCurrent ? 'Doses are on hold' : 'Planned hold'}
        message={lines.filter(Boolean).join('\n')}
      >
        {hold.isPending && <PendingBadge />}
        {children}
      </Banner>
    </>
  );
}

/** A medication's current and planned holds, each of which can be edited. `onCancel(hold)` removes one. */
export function HoldBanners({ medicationId, onCancel }) {
  const navigation = useNavigation();
  const now = useNow();
  const medicationHolds = useRecords('medicationHold');
  return listOpenHolds({ medicationId, medicationHolds, now }).map(hold => (
    <HoldBanner key={hold.id} hold={hold} isCurrent={hold.startsAt <= now}>
      <ButtonRow>
        <AppButton
          label="Edit hold"
          variant="outlined"
          onPress={() =>
            navigation.navigate('MedicationHold', {
              medicationId,
              holdId: hold.id,
            })
          }
        />
        <AppButton
          label="Cancel this hold"
          variant="outlined"
          onPress={() => onCancel(hold)}
        />
      </ButtonRow>
    </HoldBanner>
  ));
}
