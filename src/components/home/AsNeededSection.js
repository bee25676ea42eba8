import { listAsNeededDoses } from '../../domain/doses/homeDoses';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { ListCard } from '../common/ListCard';
import { SectionHeader } from '../common/SectionHeader';
import { AsNeededRow } from './AsNeededRow';

/** A row for each as-needed medication that is in force today. */
export function AsNeededSection() {
  const doses = listAsNeededDoses(useRecords('medication'), useToday());
  if (doses.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="As needed" />
      <ListCard>
        {doses.map(dose => (
          <AsNeededRow key={dose.key} dose={dose} />
        ))}
      </ListCard>
    </>
  );
}
