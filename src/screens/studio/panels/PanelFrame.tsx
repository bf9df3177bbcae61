import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { LIMIT_MESSAGES } from '../../../model/limits';
import { selectPreview } from '../../../store/editor/editorSelectors';
import { panelChanged } from '../../../store/editor/editorSlice';
import { confirmPanel } from '../../../store/editor/panelThunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { AppText, MaxFontScale } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { SpringIn } from '../../../ui/SpringIn';
import { createThemedStyles, MIN_TARGET_SIZE, RADIUS, SPACING } from '../../../ui/theme';
import { useWindowClass } from '../../../ui/useWindowClass';

export interface PanelFrameProps {
  readonly title: string;
  /** False for a panel whose changes apply at once and are not edits. */
  readonly canCancel?: boolean;
  /** A control before Done. */
  readonly headerAction?: ReactNode;
  /** Tool buttons, which stay in place while `children` change with the tool. */
  readonly tools?: ReactNode;
  readonly children: ReactNode;
}

export function PanelFrame({
  title,
  canCancel = true,
  headerAction,
  tools,
  children,
}: PanelFrameProps): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { isLandscape, isShort, isNarrow } = useWindowClass();
  const limitName = useAppSelector((state) => selectPreview(state).limitName);
  const titleText = (
    <AppText
      variant="heading"
      role="heading"
      numberOfLines={1}
      adjustsFontSizeToFit
      isCentered={canCancel}
      style={styles.title}
    >
      {title}
    </AppText>
  );
  // A side panel is too narrow for a title between its buttons; the active tool names it.
  const hasTitle = !(isLandscape && tools);
  // Sides of equal width center the title.
  const hasEqualSides = !isLandscape && !isNarrow;
  return (
    <SpringIn
      role="group"
      aria-label={title}
      style={[styles.panel, isShort && styles.shortPanel, !tools && styles.plainPanel]}
    >
      <MaxFontScale value={1.15}>
        <View style={styles.header}>
          {canCancel && (
            <View style={[styles.leading, hasEqualSides && styles.headerSide]}>
              <Button label="Cancel" variant="quiet" onPress={() => dispatch(panelChanged(null))} />
            </View>
          )}
          {hasTitle ? titleText : <View style={styles.title} />}
          <View style={[styles.trailing, hasEqualSides && styles.headerSide]}>
            {headerAction}
            <Button
              label="Done"
              variant="primary"
              isDisabled={limitName !== undefined}
              onPress={() => dispatch(confirmPanel())}
            />
          </View>
        </View>
      </MaxFontScale>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.body}
        contentContainerStyle={[styles.bodyContent, isShort && styles.tightBodyContent]}
      >
        {limitName && (
          <AppText role="alert" variant="footnote" color="danger" isCentered>
            {LIMIT_MESSAGES[limitName]}
          </AppText>
        )}
        {/* Larger text would push the panel over the object that it edits. */}
        <MaxFontScale value={1.5}>{children}</MaxFontScale>
      </ScrollView>
      {tools &&
        (isLandscape ? (
          <View style={styles.toolGrid}>{tools}</View>
        ) : (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.toolScroll}
            contentContainerStyle={styles.toolRow}
          >
            {tools}
          </ScrollView>
        ))}
    </SpringIn>
  );
}

export function PanelNote({ children }: { readonly children: string }): ReactElement {
  return (
    <AppText variant="footnote" color="textMuted" isCentered>
      {children}
    </AppText>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flexShrink: 1,
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.panel,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 16px ${colors.shadow}`,
  },
  shortPanel: { gap: 2, paddingVertical: SPACING.xs },
  plainPanel: { paddingBottom: SPACING.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
  },
  headerSide: { minWidth: 124 },
  leading: { alignItems: 'flex-start' },
  trailing: { flexDirection: 'row', justifyContent: 'flex-end', gap: SPACING.xs },
  title: { flex: 1, paddingHorizontal: SPACING.xs },
  body: { flexGrow: 0 },
  bodyContent: {
    minHeight: 2 * MIN_TARGET_SIZE + SPACING.xs,
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
  },
  tightBodyContent: { paddingHorizontal: SPACING.sm },
  toolScroll: { flexGrow: 0, flexShrink: 0 },
  toolRow: { flexGrow: 1, paddingHorizontal: SPACING.xs },
  toolGrid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
  },
}));
