import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useCareTeamCall } from '../careTeam/useCareTeamCall';
import { AppButton } from '../common/AppButton';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ChipRow } from '../common/ChipRow';
import { StatusChip } from '../common/StatusChip';
import { AllergyChip } from '../patients/AllergyChip';
import { PatientHeading } from '../patients/PatientHeading';

function ReadingGroup({ title, emptyText, rows }) {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.group, { borderColor: colors.outlineVariant }]}>
      <AppText variant="label" color="onSurfaceVariant" role="heading">
        {title}
      </AppText>
      {rows.length === 0 && (
        <AppText color="onSurfaceVariant">{emptyText}</AppText>
      )}
      {rows.map((row, index) => (
        <View key={index} accessible style={styles.reading}>
          <View style={styles.readingText}>
            <AppText variant="rowTitle">{row.title}</AppText>
            <AppText variant="secondary" numberOfLines={3}>
              {[...row.lines, ...row.notes].join('\n')}
            </AppText>
          </View>
          {row.flag && <StatusChip {...row.flag} />}
        </View>
      ))}
    </View>
  );
}

/** The first card of Summary: the patient, the call button, the last temperatures and the last ANC. */
export function KeyFactsCard({ summary }) {
  const { birthText, weightText, diagnosis, allergies, ancRow } = summary;
  const careTeamCall = useCareTeamCall();
  return (
    <Card>
      <PatientHeading details={birthText} />
      <View>
        {diagnosis ? <AppText>{diagnosis}</AppText> : null}
        <AppText color={weightText ? undefined : 'onSurfaceVariant'}>
          {weightText ?? 'No weight entered'}
        </AppText>
      </View>
      <ChipRow>
        {allergies.length === 0 ? (
          <StatusChip label="No allergies entered" />
        ) : (
          allergies.map(allergy => (
            <AllergyChip key={allergy} allergy={allergy} />
          ))
        )}
      </ChipRow>
      <AppButton {...careTeamCall} />
      <ReadingGroup {...summary.temperatureSection} />
      <ReadingGroup
        title="Last ANC"
        emptyText="No ANC entered."
        rows={ancRow ? [ancRow] : []}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.xs, paddingTop: SPACING.md, borderTopWidth: 1 },
  reading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  readingText: { maxWidth: '100%' },
});
