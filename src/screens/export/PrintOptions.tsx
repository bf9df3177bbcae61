import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { STROBE_STEP_COUNT_RANGE } from '../../model/ranges';
import { selectSlitCount } from '../../store/export/exportSelectors';
import { useAppSelector } from '../../store/hooks';
import { AppText } from '../../ui/AppText';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Slider } from '../../ui/Slider';
import { SwitchRow } from '../../ui/SwitchRow';
import { MIN_TARGET_SIZE, SPACING } from '../../ui/theme';
import { PAPER_LABELS } from './exportText';
import { useExportOptions } from './useExportOptions';

const FILE_TYPE_OPTIONS = [
  { value: 'pdf', label: 'PDF' },
  { value: 'svg', label: 'SVG' },
] as const;
const PAPER_OPTIONS = (['a4', 'letter'] as const).map((value) => ({
  value,
  label: PAPER_LABELS[value],
}));

export function PrintOptions(): ReactElement {
  const { options, changeOptions, isDisabled } = useExportOptions();
  const slitCount = useAppSelector(selectSlitCount);
  const isPdf = options.format === 'pdf';
  return (
    <>
      <View style={styles.row}>
        <SegmentedControl
          label="File type"
          options={FILE_TYPE_OPTIONS}
          value={options.format}
          onChange={(format) => changeOptions({ format })}
          isDisabled={isDisabled}
          style={styles.half}
        />
        <SegmentedControl
          label="Paper size"
          options={PAPER_OPTIONS}
          value={options.paperSize}
          onChange={(paperSize) => changeOptions({ paperSize })}
          isDisabled={isDisabled || !isPdf}
          style={styles.half}
        />
      </View>
      <SwitchRow
        label="Viewing slits"
        description={isPdf ? 'Spin it at a mirror to see it move.' : 'Only in a PDF.'}
        isOn={slitCount !== null}
        onChange={(hasSlits) => changeOptions({ hasSlits })}
        isDisabled={isDisabled || !isPdf}
      />
      {slitCount !== null && (
        <View style={styles.row}>
          <AppText variant="label" color={isDisabled ? 'textMuted' : 'text'} style={styles.count}>
            {`${slitCount} slits`}
          </AppText>
          {!isDisabled && (
            <Slider
              label="Number of slits"
              range={STROBE_STEP_COUNT_RANGE}
              value={slitCount}
              onChange={(count) => changeOptions({ slitCount: count })}
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  half: { flex: 1 },
  count: { minWidth: 64, fontVariant: ['tabular-nums'] },
});
