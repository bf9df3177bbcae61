import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { hasVisiblePaint } from '../../model/disc';
import { selectDisc } from '../../store/editor/editorSelectors';
import { completeHint, selectCurrentHint } from '../../store/editor/hints';
import { useAppContext, useAppDispatch, useAppSelector } from '../../store/hooks';
import { AppText } from '../../ui/AppText';
import { SpringIn } from '../../ui/SpringIn';
import { createThemedStyles, RADIUS, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useWindowClass } from '../../ui/useWindowClass';
import { GESTURE_TIPS } from '../gestureTips';

/** An ignored tip gives way to the next one. */
const MAX_STROKE_COUNT_PER_TIP = 3;

interface HintBannerProps {
  /** For a narrow column: puts the close mark above the text. */
  readonly isStacked?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

/** Teaches the gestures one at a time. Doing the gesture, or dismissing it, shows the next. */
export function HintBanner({ isStacked, style }: HintBannerProps): ReactElement | null {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isTablet } = useWindowClass();
  const dispatch = useAppDispatch();
  const hint = useAppSelector((state) =>
    state.editor.panel === null && hasVisiblePaint(selectDisc(state))
      ? selectCurrentHint(state)
      : null,
  );
  const { studio } = useAppContext();

  useEffect(() => {
    let strokeCount = 0;
    return studio.events.subscribe(({ type }) => {
      if (type === 'strokeFinished') strokeCount += 1;
      if (hint && strokeCount === MAX_STROKE_COUNT_PER_TIP) dispatch(completeHint(hint));
    });
  }, [studio, dispatch, hint]);

  if (hint === null || hint === 'draw') return null;
  return (
    <SpringIn key={hint} distance={8} style={[styles.banner, isStacked && styles.stacked, style]}>
      <AppText
        variant="footnote"
        aria-live="polite"
        maxFontSizeMultiplier={1.3}
        style={[styles.text, isTablet && styles.tabletText]}
      >
        {GESTURE_TIPS[hint]}
      </AppText>
      <X size={14} color={colors.accent} style={styles.icon} />
      <Touchable
        label="Dismiss tip"
        onPress={() => dispatch(completeHint(hint))}
        style={StyleSheet.absoluteFill}
      />
    </SpringIn>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingVertical: 3,
    paddingLeft: SPACING.sm,
    paddingRight: 6,
    borderRadius: RADIUS.control,
    backgroundColor: colors.accentTint,
  },
  stacked: { flexDirection: 'column-reverse', alignItems: 'flex-end', paddingVertical: 6 },
  icon: { flexShrink: 0 },
  text: { flexGrow: 1, flexShrink: 1, fontSize: 12, lineHeight: 14 },
  tabletText: { fontSize: 13, lineHeight: 17, paddingLeft: SPACING.xs },
}));
