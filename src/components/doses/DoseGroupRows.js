import sortBy from 'lodash/sortBy';
import { Fragment } from 'react';
import { isAwaitingLog } from '../../domain/doses/doses';
import { Divider } from '../common/Divider';
import { DoseRow } from './DoseRow';
import { UnloggedDoseRow } from './UnloggedDoseRow';

/** The rows of one time's `doses`, unlogged ones first. */
export function DoseGroupRows({ doses }) {
  return sortBy(doses, dose => !isAwaitingLog(dose)).map((dose, index) => (
    <Fragment key={dose.key}>
      {index > 0 && <Divider />}
      {isAwaitingLog(dose) ? (
        <UnloggedDoseRow dose={dose} />
      ) : (
        <DoseRow dose={dose} details={[]} />
      )}
    </Fragment>
  ));
}
