import { View } from 'react-native';
import { TEMPERATURE_UNITS } from '../../domain/tracking/temperature';
import { useAction } from '../../hooks/useAction';
import { useFontScale } from '../../hooks/useFontScale';
import { useServices } from '../../hooks/useServices';
import { useTemperatureUnit } from '../../hooks/useTemperatureUnit';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';
import { SegmentedControl } from '../common/SegmentedControl';

// Without a width, Yoga gives the control the whole row.
const CONTROL_WIDTH = 96;
const UNIT_OPTIONS = Object.entries(TEMPERATURE_UNITS).map(
  ([value, label]) => ({ value, label }),
);

/** Settings' section for the unit in which this phone shows temperatures. */
export function TemperatureSection() {
  const { settings } = useServices();
  const { fontScale } = useFontScale();
  const [runAction] = useAction();
  return (
    <>
      <SectionHeader title="Units" />
      <ListCard>
        <ListRow
          icon="thermometer"
          tone="primary"
          title="Temperature"
          subtitle="You can type either"
          badge={
            <View style={{ width: CONTROL_WIDTH * fontScale }}>
              <SegmentedControl
                label="Temperature unit"
                options={UNIT_OPTIONS}
                value={useTemperatureUnit()}
                onChange={temperatureUnit =>
                  runAction(() => settings.updateSettings({ temperatureUnit }))
                }
              />
            </View>
          }
        />
      </ListCard>
    </>
  );
}
