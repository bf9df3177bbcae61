import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { TURNTABLE_COLORS } from '../../model/colors';
import type { Settings } from '../../model/settings';
import { selectDisc } from '../../store/editor/editorSelectors';
import { setTurntableColor } from '../../store/editor/editThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { settingsChanged } from '../../store/settingsSlice';
import { AppText } from '../../ui/AppText';
import { ColorSwatches } from '../../ui/ColorSwatches';
import { Screen, ScreenHeader } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SwitchRow } from '../../ui/SwitchRow';
import { createThemedStyles, RADIUS, SPACING } from '../../ui/theme';
import { useWindowClass } from '../../ui/useWindowClass';
import { GESTURE_TIPS } from '../gestureTips';
import { NewDiscButton } from './NewDiscButton';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

const SWITCHES = [
  { key: 'isPressureOn', label: 'Stylus pressure', description: 'Press harder for a wider line.' },
  {
    key: 'isOnionSkinOn',
    label: 'Onion ghosts',
    description: 'Fade the layers below the one you are on.',
  },
  {
    key: 'isSectorGuideOn',
    label: 'Frame guides',
    description: 'Divide the disc to draw frame by frame.',
  },
] as const;

function Section({
  title,
  children,
}: {
  readonly title: string;
  readonly children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <AppText
        variant="footnote"
        color="textMuted"
        role="heading"
        aria-level={2}
        style={styles.sectionTitle}
      >
        {title}
      </AppText>
      <View style={styles.card}>{children}</View>
    </View>
  );
}

export function SettingsScreen(): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { isTablet, isLandscape } = useWindowClass();
  const settings = useAppSelector((state) => state.settings);
  const turntableColorIndex = useAppSelector((state) => selectDisc(state).turntableColorIndex);
  const changeSettings = (changes: Partial<Settings>): void => {
    dispatch(settingsChanged(changes));
  };
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.page}>
        <ScreenHeader title="Settings" />
        <View style={styles.sections}>
          <Section title="Theme">
            <SegmentedControl
              label="Theme"
              options={THEME_OPTIONS}
              value={settings.theme}
              onChange={(theme) => changeSettings({ theme })}
            />
          </Section>
          <Section title={`Turntable · ${TURNTABLE_COLORS[turntableColorIndex]!.name}`}>
            <ColorSwatches
              label="Turntable color"
              colors={TURNTABLE_COLORS}
              columnCount={isTablet || isLandscape ? 12 : 6}
              selectedIndex={turntableColorIndex}
              onSelect={(index) => dispatch(setTurntableColor(index))}
            />
          </Section>
          <Section title="Drawing">
            {SWITCHES.map(({ key, ...rowProps }) => (
              <SwitchRow
                key={key}
                isOn={settings[key]}
                onChange={(isOn) => changeSettings({ [key]: isOn })}
                {...rowProps}
              />
            ))}
          </Section>
          <NewDiscButton />
          <Section title="Show it on a TV">
            <AppText>Start Screen Mirroring or Cast, or plug in a cable.</AppText>
            <AppText color="textMuted">The TV shows only the disc. Your tools stay here.</AppText>
          </Section>
          <Section title="Tips">
            {Object.values(GESTURE_TIPS).map((tip) => (
              <AppText key={tip}>{tip}</AppText>
            ))}
          </Section>
          <AppText variant="footnote" color="textMuted" isCentered>
            Your discs and music stay on this device unless you share them.
          </AppText>
        </View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { width: '100%', maxWidth: 720, alignSelf: 'center', paddingBottom: SPACING.xl },
  sections: { gap: SPACING.lg, paddingHorizontal: SPACING.lg },
  section: { gap: 6 },
  sectionTitle: { fontWeight: '600', marginLeft: SPACING.xs },
  card: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.panel,
    backgroundColor: colors.surface,
  },
}));
