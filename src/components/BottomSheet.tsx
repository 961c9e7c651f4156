import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ANIMATION_DURATION_MS, RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';

const CLOSE_DRAG_DISTANCE = 80;
const SLIDE_TIMING = { duration: ANIMATION_DURATION_MS };

interface BottomSheetProps {
  title?: string;
  onClose(): void;
  /** Makes the sheet full height and leaves scrolling to a list in `children`. */
  hasList?: boolean;
  children: ReactNode;
}

/**
 * A modal sheet that is open for as long as it is mounted. iOS drops a Modal
 * that is presented while another closes, so replace the children of an open
 * sheet instead of closing it and opening a second one.
 */
export function BottomSheet({
  title,
  onClose,
  hasList = false,
  children,
}: BottomSheetProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(useWindowDimensions().height / 2);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));

  useEffect(() => {
    Keyboard.dismiss();
    offset.set(withTiming(0, SLIDE_TIMING));
  }, [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(event => offset.set(Math.max(0, event.translationY)))
    .onEnd(event => {
      offset.set(withTiming(0, SLIDE_TIMING));
      if (event.translationY > CLOSE_DRAG_DISTANCE) {
        onClose();
      }
    });

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <GestureHandlerRootView
        style={[styles.fill, { backgroundColor: colors.backdrop }]}
      >
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={styles.fill}
        >
          <Pressable
            role="button"
            aria-label={t('common.close')}
            onPress={onClose}
            style={[
              !hasList && styles.fill,
              { minHeight: insets.top + SPACING.xxxl },
            ]}
          />
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[
              styles.panel,
              hasList && styles.fill,
              { backgroundColor: colors.surface, paddingBottom: insets.bottom },
              slideStyle,
            ]}
          >
            <GestureDetector gesture={dragGesture}>
              <View style={styles.header}>
                <View
                  style={[styles.handle, { backgroundColor: colors.border }]}
                />
                {title !== undefined && (
                  <AppText role="heading" size="heading" weight="bold">
                    {title}
                  </AppText>
                )}
              </View>
            </GestureDetector>
            {hasList ? (
              children
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                alwaysBounceVertical={false}
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            )}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
  panel: {
    flexShrink: 1,
    borderTopStartRadius: RADIUS.summaryCard,
    borderTopEndRadius: RADIUS.summaryCard,
  },
  header: {
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
    gap: SPACING.md,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    borderRadius: RADIUS.pill,
  },
  content: {
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.lg,
    gap: SPACING.md,
  },
});
