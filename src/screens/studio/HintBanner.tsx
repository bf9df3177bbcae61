import Lightbulb from 'lucide-react-native/icons/lightbulb';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { hasVisiblePaint } from '../../model/disc';
import { selectDisc } from '../../store/editor/editorSelectors';
import { completeHint, selectCurrentHint } from '../../store/editor/hints';
import type { Hint } from '../../store/editor/hints';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/Button';
import { SpringIn } from '../../ui/SpringIn';
import { createThemedStyles, RADIUS, SPACING, useTheme } from '../../ui/theme';

const HINT_TEXTS: Record<Exclude<Hint, 'draw'>, string> = {
  turn: 'Drag the rim or twist two fingers to turn the disc.',
  select: 'With the disc still, hold a stroke to edit or multiply it.',
  spin: 'Hold Auto to set the speed or show frame guides.',
  layer: 'Tap the selected layer for its menu. Hold it to reorder.',
};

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
          {HINT_TEXTS[hint]}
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
