import { splitChangeLine } from '../../domain/activity/eventDescriptions';
import { AppText } from '../common/AppText';

/** A `ChangeLine` of a description, with the new value in bold. */
export function ChangeLine({ line }) {
  const [prefix, newText, suffix] = splitChangeLine(line);
  return newText === undefined ? (
    <AppText variant="secondary">{prefix}</AppText>
  ) : (
    <AppText variant="secondary">
      <AppText variant="secondary">{prefix}</AppText>
      <AppText variant="label" color="onSurface">
        {newText}
      </AppText>
      <AppText variant="secondary">{suffix}</AppText>
    </AppText>
  );
}
