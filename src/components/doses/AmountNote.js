import isEqual from 'lodash/isEqual';
import { useWatch } from 'react-hook-form';
import { pickAmount } from '../../domain/doses/doseAmounts';
import { formatTimePhrase } from '../../domain/doses/doseDescriptions';
import { formatDoseAmount } from '../../domain/format/doseFormats';
import { describeDoseVersions } from '../../domain/medications/versionDescriptions';
import { useDescriptionContext } from '../sync/useDescriptionContext';
import { InlineNote } from './InlineNote';

/** Explains a new log's amount if `dose` has `versions`, or if `getAmount(givenAt)` differs from its own. */
export function AmountNote({ dose, versions, getAmount }) {
  const context = useDescriptionContext();
  const givenAt = useWatch({ name: 'givenAt' });
  if (versions) {
    return (
      <InlineNote icon="source-branch" color="onWarningContainer">
        {describeDoseVersions(dose, versions, context)}
      </InlineNote>
    );
  }
  const amount = getAmount(givenAt);
  if (isEqual(amount, pickAmount(dose))) {
    return null;
  }
  return (
    <InlineNote icon="history" color="onWarningContainer">
      {`The amount was changed. It was ${formatDoseAmount(amount)} ${formatTimePhrase(givenAt, context)}, and this dose was shown as ${formatDoseAmount(dose)}.`}
    </InlineNote>
  );
}
