import Lightbulb from 'lucide-react-native/icons/lightbulb';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { hasVisiblePaint } from '../../model/disc';
import { selectDisc } from '../../store/editor/editorSelectors';
import { completeHint, selectCurrentHint } from '../../store/editor/hints';
import { useAppContext, useAppDispatch, useAppSelector } from '../../store/hooks';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/Button';
import { SpringIn } from '../../ui/SpringIn';
import { createThemedStyles, RADIUS, SPACING, useTheme } from '../../ui/theme';
import { GESTURE_TIPS } from '../gestureTips';

/** On a small screen a tip covers part of the disc, so an ignored one must go away by itself. */
const MAX_STROKE_COUNT_PER_TIP = 3;

/** Teaches the gestures one at a time. Doing the gesture, or dismissing it, shows the next. */
export function HintBanner(): ReactElement | null {
  const styles = useStyles();
  const { colors } = useTheme();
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
    <SpringIn key={hint} distance={-12} style={styles.banner}>
      <View style={styles.content}>
        <Lightbulb size={16} color={colors.accent} />
        <AppText
          variant="footnote"
          aria-live="polite"
          maxFontSizeMultiplier={1.4}
          style={styles.text}
        >
          {GESTURE_TIPS[hint]}
        </AppText>
      </View>
      <IconButton
        label="Dismiss tip"
        icon={X}
        variant="quiet"
        onPress={() => dispatch(completeHint(hint))}
      />
    </SpringIn>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.panel,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 12px ${colors.shadow}`,
    pointerEvents: 'box-none',
  },
  content: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1, fontSize: 12, lineHeight: 16 },
}));
