import { useEffect, useMemo, useRef } from 'react';
import { useFormState } from 'react-hook-form';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { FieldScrollContext } from '../../context/contexts';

function measureField(fieldView, contentView) {
  return new Promise(resolve => {
    fieldView.measureLayout(contentView, (_x, top, _width, height) =>
      resolve({ top, height }),
    );
  });
}

/**
 * A form's scroll view. It keeps the focused field above the keyboard, and scrolls to the first
 * invalid field after a submission.
 */
export function FieldScrollView({ style, children }) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const viewportRef = useRef({ top: 0, height: 0 });
  const { submitCount } = useFormState();

  const fieldScroll = useMemo(() => {
    const invalidFieldRefs = new Set();
    let focusedFieldRef = null;

    async function revealTopmostField(fieldRefs) {
      const fieldViews = fieldRefs
        .map(fieldRef => fieldRef?.current)
        .filter(Boolean);
      const frames = await Promise.all(
        fieldViews.map(view => measureField(view, contentRef.current)),
      );
      const [frame] = frames.sort((first, second) => first.top - second.top);
      if (!frame) {
        return;
      }
      const viewport = viewportRef.current;
      const maximumTop = frame.top - SPACING.sm;
      const minimumTop =
        frame.top + frame.height + SPACING.sm - viewport.height;
      const y = Math.max(
        0,
        Math.min(maximumTop, Math.max(minimumTop, viewport.top)),
      );
      scrollViewRef.current?.scrollTo({ y });
    }

    return {
      invalidFieldRefs,
      setFocusedField(fieldRef) {
        focusedFieldRef = fieldRef;
        revealTopmostField([fieldRef]);
      },
      revealFocusedField: () => revealTopmostField([focusedFieldRef]),
      revealInvalidField: () => revealTopmostField([...invalidFieldRefs]),
    };
  }, []);

  useEffect(() => {
    fieldScroll.revealInvalidField();
  }, [fieldScroll, submitCount]);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      onScroll={event => {
        viewportRef.current.top = event.nativeEvent.contentOffset.y;
      }}
      onLayout={event => {
        viewportRef.current.height = event.nativeEvent.layout.height;
        fieldScroll.revealFocusedField();
      }}
      contentContainerStyle={styles.container}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, style]}
      >
        <FieldScrollContext value={fieldScroll}>{children}</FieldScrollContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
});
