import { useNavigation } from '@react-navigation/native';
import { FormProvider } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING, TOUCH_TARGET_SIZE } from '../../config/theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { IconTile } from '../common/IconTile';
import { FieldScrollView } from '../forms/FieldScrollView';
import { KeyboardPadding } from '../forms/KeyboardPadding';

/** The layout of a one-question step of signing in. `children` are the fields of `form`. */
export function AuthStep({ form, icon, title, message, children }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardPadding>
      <View style={[styles.header, { marginTop: insets.top }]}>
        {navigation.canGoBack() && (
          <IconButton
            icon="arrow-left"
            label="Back"
            color="onSurface"
            onPress={navigation.goBack}
          />
        )}
      </View>
      <FormProvider {...form}>
        <FieldScrollView style={{ paddingBottom: insets.bottom + SPACING.lg }}>
          <IconTile icon={icon} tone="primary" size={56} />
          <View style={styles.introduction}>
            <AppText variant="screenTitle">{title}</AppText>
            <AppText color="onSurfaceVariant">{message}</AppText>
          </View>
          {children}
        </FieldScrollView>
      </FormProvider>
    </KeyboardPadding>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: TOUCH_TARGET_SIZE, margin: SPACING.xs },
  introduction: { gap: SPACING.sm },
});
