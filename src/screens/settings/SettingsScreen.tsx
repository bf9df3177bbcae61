import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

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
import { SPACING } from '../../ui/theme';
import { useWindowClass } from '../../ui/useWindowClass';
import { NewDiscButton } from '../discs/NewDiscButton';
import { SettingsSection } from './SettingsSection';
import { TipList } from './TipList';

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

export function SettingsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { isTablet, isLandscape } = useWindowClass();
  const settings = useAppSelector((state) => state.settings);
  const turntableColorIndex = useAppSelector((state) => selectDisc(state).turntableColorIndex);
  const changeSettings = (changes: Partial<Settings>): void => {
    dispatch(settingsChanged(changes));
  };
  return (
    <Screen>
      <ScreenHeader title="Settings">
        <NewDiscButton />
      </ScreenHeader>
      <ScrollView contentContainerStyle={styles.page}>
        <View style={styles.sections}>
          <SettingsSection title="Theme">
            <SegmentedControl
              label="Theme"
              options={THEME_OPTIONS}
              value={settings.theme}
              onChange={(theme) => changeSettings({ theme })}
            />
          </SettingsSection>
          <SettingsSection title={`Turntable · ${TURNTABLE_COLORS[turntableColorIndex]!.name}`}>
            <ColorSwatches
              label="Turntable color"
              colors={TURNTABLE_COLORS}
              columnCount={isTablet || isLandscape ? 12 : 6}
              selectedIndex={turntableColorIndex}
              onSelect={(index) => dispatch(setTurntableColor(index))}
            />
          </SettingsSection>
          <SettingsSection title="Drawing">
            {SWITCHES.map(({ key, ...rowProps }) => (
              <SwitchRow
                key={key}
                isOn={settings[key]}
                onChange={(isOn) => changeSettings({ [key]: isOn })}
                {...rowProps}
              />
            ))}
          </SettingsSection>
          <SettingsSection title="Tips">
            <TipList />
          </SettingsSection>
          <AppText variant="footnote" color="textMuted" isCentered>
            Your discs and music stay on this device unless you share them.
          </AppText>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { width: '100%', maxWidth: 720, alignSelf: 'center', paddingBottom: SPACING.xl },
  sections: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
