import allergyCases from '../../../../rule-cases/allergies.json';
import fieldGroups from '../../../../rule-cases/fieldGroups.json';
import { changeAllergies } from '../allergies';
import { RECORD_TYPES } from '../recordTypes';

test.each(allergyCases)(
  'changeAllergies: $title',
  ({ allergies, changes, expectedAllergies }) => {
    expect(changeAllergies(allergies, changes)).toEqual(expectedAllergies);
  },
);

test.each(Object.keys(RECORD_TYPES))(
  'the field groups of %s equal the shared table',
  entityType => {
    expect(
      RECORD_TYPES[entityType].fieldGroups.map(group => group.fields),
    ).toEqual(fieldGroups[entityType] ?? []);
  },
);
