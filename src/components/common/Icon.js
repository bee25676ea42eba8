import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons';
import { useAppTheme } from '../../hooks/useAppTheme';

/** A decorative Material Design icon. `color` is a theme color token. */
export function Icon({ name, size = 22, color = 'onSurfaceVariant' }) {
  const { colors } = useAppTheme();
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={colors[color]}
      aria-hidden
    />
  );
}
