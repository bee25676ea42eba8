import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeTimelineItem } from '../../domain/activity/itemDescriptions';
import { toTimelineItem } from '../../domain/activity/timeline';
import { formatDay, formatTime } from '../../domain/format/dateFormats';
import { joinDetails } from '../../domain/format/text';
import { toLocalDate } from '../../domain/time/timeZones';
import { useFontScale } from '../../hooks/useFontScale';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { PendingBadge } from '../common/PendingBadge';
import { ChangeLine } from './ChangeLine';
import { getItemRoute } from './getItemRoute';

const MAXIMUM_BYLINE_WIDTH = 88;

function Byline({ day, time, author }) {
  return (
    <View style={styles.byline}>
      {[day, time].filter(Boolean).map(text => (
        <AppText
          key={text}
          variant="label"
          color="onSurface"
          style={styles.bylineText}
        >
          {text}
        </AppText>
      ))}
      <AppText variant="secondary" style={styles.bylineText}>
        {author}
      </AppText>
    </View>
  );
}

/**
 * One timeline item with its author and time; `hasDay` adds a day other than today. A press opens
 * its record, or lists the logs of a group singly. `context` is a `DescriptionContext`.
 */
export function ActivityRow({ item, context, hasDay = false }) {
  const navigation = useNavigation();
  const { isLargeText } = useFontScale();
  const [isExpanded, setIsExpanded] = useState(false);
  const { entityType, records, at, by } = item;
  if (isExpanded) {
    return records.map(record => (
      <ActivityRow
        key={record.id}
        item={toTimelineItem(entityType, record)}
        context={context}
      />
    ));
  }
  const { title, lines, note, icon, tone } = describeTimelineItem(
    item,
    context,
  );
  const date = toLocalDate(at, context.timeZone);
  const day =
    hasDay && date !== context.today && formatDay(date, context.today);
  const time = formatTime(at, context);
  const author = context.getCaregiverName(by);
  const route = getItemRoute(item, context);
  const openItem =
    records.length > 1
      ? () => setIsExpanded(true)
      : route && (() => navigation.navigate(...route));

  return (
    <ListRow
      title={title}
      icon={icon}
      tone={tone}
      onPress={openItem}
      hasChevron={false}
      trailing={
        !isLargeText && <Byline day={day} time={time} author={author} />
      }
    >
      {lines.map((line, index) => (
        <ChangeLine key={index} line={line} />
      ))}
      {note ? <AppText variant="secondary">{`“${note}”`}</AppText> : null}
      {isLargeText && (
        <AppText variant="label">{joinDetails([day, time, author])}</AppText>
      )}
      {records.some(record => record.isPending) && <PendingBadge />}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  byline: {
    alignSelf: 'flex-start',
    maxWidth: MAXIMUM_BYLINE_WIDTH,
    paddingTop: 2,
    gap: 2,
  },
  bylineText: { textAlign: 'right' },
});
