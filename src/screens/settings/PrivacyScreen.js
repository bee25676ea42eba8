import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { Screen } from '../../components/layout/Screen';
import { SPACING } from '../../config/theme';

const TOPICS = [
  {
    icon: 'database-outline',
    title: 'What is stored',
    text: 'Your name and e-mail address, and what the caregivers enter about each child: details, medications, photos, doses, appointments, moods, side effects, blood counts, providers, handovers and hospital stays. Activity keeps who changed the plan, when, what it was before, and which changes you have marked as seen. All of it is kept on Goldcrest’s server, with a copy on each caregiver’s phone so that it works offline.',
  },
  {
    icon: 'account-multiple-outline',
    title: 'Who sees it',
    text: 'Only the caregivers on that child’s team, who also see your name and e-mail address. Someone who is invited sees just the child’s first name until they accept. The people who run the server can reach what it stores. There are no ads and no tracking.',
  },
  {
    icon: 'email-outline',
    title: 'E-mails and notifications',
    text: 'They hold the child’s first name, and never a diagnosis, a medication, a note or a reading. A fever alert says that there is a fever and when it was measured.',
  },
  {
    icon: 'export-variant',
    title: 'What goes elsewhere',
    text: 'A medication’s name, and nothing about your child, is looked up in PubChem, a public database of the US government. If you turn on calendar sync, anyone who sees that calendar can read its events. A PDF is made on this phone and goes only where you send it.',
  },
  {
    icon: 'delete-outline',
    title: 'Deleting',
    text: 'When you delete a medication, an appointment or an entry, its details are erased from Activity too. Only its name and date stay, with who added, changed or deleted it. A caregiver who was changing it at the same time gets a copy, so that they can add it again. Signing out removes Goldcrest’s information from this phone. A removed caregiver’s copy is deleted the next time their phone connects. The owner can delete a child’s information for everyone in Care Team. Deleting your account erases your name and e-mail address, and the information of any child who has no other caregiver.',
  },
  {
    icon: 'stethoscope',
    title: 'Not medical advice',
    text: 'Goldcrest records what your care team told you and what you did. It never works out a dose or says that one is safe. Alerts can arrive late, so if you are worried, call your care team.',
  },
];

/** Says in plain words what is stored and who sees it. */
export function PrivacyScreen() {
  return (
    <Screen title="Privacy">
      {TOPICS.map(({ icon, title, text }) => (
        <Card key={title}>
          <View style={styles.heading}>
            <IconTile icon={icon} tone="primary" />
            <AppText variant="sectionTitle" style={styles.title}>
              {title}
            </AppText>
          </View>
          <AppText>{text}</AppText>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
