import { Image, StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../config/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { Touchable } from '../common/Touchable';
import { usePhotoFile } from './usePhotoFile';

const TILE_SIZE = 82;

/** A row of tiles that wraps. */
export function PhotoGrid({ children }) {
  return <View style={styles.grid}>{children}</View>;
}

/**
 * A pressable thumbnail of `uri`, or `status.icon` without one. `status.label` is its caption, and
 * `cornerIcon` shows what a press does.
 */
export function PhotoTile({ uri, status = {}, label, cornerIcon, onPress }) {
  const { colors } = useAppTheme();
  return (
    <Touchable
      onPress={() => onPress()}
      aria-label={[label, status.label].filter(Boolean).join(', ')}
      style={styles.tile}
      contentStyle={styles.content}
    >
      <View
        style={[
          styles.frame,
          {
            backgroundColor: colors.surfaceVariant,
            borderColor: colors.outlineVariant,
          },
        ]}
      >
        {uri ? (
          <Image source={{ uri }} resizeMethod="resize" style={styles.image} />
        ) : (
          <Icon name={status.icon} size={28} />
        )}
        {cornerIcon && (
          <View style={styles.topCorner}>
            <IconTile icon={cornerIcon} size={28} isRound />
          </View>
        )}
        {uri && status.icon && (
          <View style={styles.bottomCorner}>
            <IconTile icon={status.icon} tone={status.tone} size={28} isRound />
          </View>
        )}
      </View>
      {status.label && (
        <AppText
          variant="caption"
          maxFontSizeMultiplier={1.4}
          style={styles.caption}
        >
          {status.label}
        </AppText>
      )}
    </Touchable>
  );
}

/** The `PhotoTile` of a photo record, with its upload or download status. */
export function StoredPhotoTile({ photo, ...props }) {
  const { uri, ...status } = usePhotoFile(photo);
  return <PhotoTile uri={uri} status={status} {...props} />;
}

/** The dashed tile that adds a photo. */
export function AddPhotoTile({ onPress }) {
  const { colors } = useAppTheme();
  return (
    <Touchable
      onPress={() => onPress()}
      aria-label="Add a photo"
      style={styles.tile}
    >
      <View
        style={[styles.frame, styles.dashed, { borderColor: colors.outline }]}
      >
        <Icon name="camera-plus-outline" size={28} color="primary" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: SPACING.sm,
  },
  tile: { width: TILE_SIZE, borderRadius: RADII.control },
  content: { gap: SPACING.xs },
  frame: {
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADII.control,
    overflow: 'hidden',
  },
  dashed: { borderStyle: 'dashed' },
  image: { width: '100%', height: '100%' },
  topCorner: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
  bottomCorner: { position: 'absolute', bottom: SPACING.xs, left: SPACING.xs },
  caption: { textAlign: 'center', paddingBottom: SPACING.xs },
});
