import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { NamedColor } from '../model/colors';
import { createThemedStyles, MIN_TARGET_SIZE, RADIUS } from './theme';
import { Touchable } from './Touchable';

export interface ColorSwatchesProps {
  /** The accessible name of the group. */
  readonly label: string;
  readonly colors: readonly NamedColor[];
  readonly selectedIndex: number | null;
  readonly onSelect: (index: number) => void;
  /** Lays round swatches out in a grid; without it they are narrow and form one row. */
  readonly columnCount?: number;
}

export function ColorSwatches({
  label,
  colors,
  selectedIndex,
  onSelect,
  columnCount,
}: ColorSwatchesProps): ReactElement {
  const styles = useStyles();
  const width = `${Math.floor(10_000 / (columnCount ?? colors.length)) / 100}%` as const;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {colors.map(({ hex, name }, index) => {
        const isChecked = index === selectedIndex;
        return (
          <Touchable
            key={name}
            role="radio"
            label={name}
            isChecked={isChecked}
            onPress={() => onSelect(index)}
            style={[styles.target, { width }]}
          >
            <View
              style={[
                columnCount ? styles.roundRing : styles.narrowRing,
                isChecked && styles.checkedRing,
                isChecked && !columnCount && styles.checkedNarrowRing,
              ]}
            >
              <View
                style={[
                  styles.swatch,
                  columnCount !== undefined && styles.roundSwatch,
                  { backgroundColor: hex },
                ]}
              />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap' },
  target: { minHeight: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  narrowRing: { alignSelf: 'stretch', height: 36, padding: 2, borderRadius: 13 },
  checkedNarrowRing: { height: MIN_TARGET_SIZE, marginHorizontal: -1 },
  roundRing: { width: '100%', maxWidth: 58, aspectRatio: 1, padding: 4, borderRadius: RADIUS.pill },
  checkedRing: { padding: 2, borderWidth: 2, borderColor: colors.text },
  swatch: { flex: 1, borderRadius: 9, borderWidth: 1, borderColor: 'rgba(128, 124, 140, 0.35)' },
  roundSwatch: { borderRadius: RADIUS.pill },
}));
