import type { ReactElement } from 'react';

import { STROBE_STEP_COUNT_RANGE } from '../../model/ranges';
import { selectSlitCount } from '../../store/export/exportSelectors';
import { useAppSelector } from '../../store/hooks';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SliderField } from '../../ui/SliderField';
import { SwitchRow } from '../../ui/SwitchRow';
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
  return (
    <>
      <SegmentedControl
        label="File type"
        options={FILE_TYPE_OPTIONS}
        value={options.format}
        onChange={(format) => changeOptions({ format })}
        isDisabled={isDisabled}
      />
      {options.format === 'pdf' && (
        <>
          <SegmentedControl
            label="Paper size"
            options={PAPER_OPTIONS}
            value={options.paperSize}
            onChange={(paperSize) => changeOptions({ paperSize })}
            isDisabled={isDisabled}
          />
          <SwitchRow
            label="Viewing slits"
            description="Spin it at a mirror to see it move."
            isOn={options.hasSlits}
            onChange={(hasSlits) => changeOptions({ hasSlits })}
            isDisabled={isDisabled}
          />
        </>
      )}
      {slitCount !== null && !isDisabled && (
        <SliderField
          label="Slits"
          caption="Slits"
          range={STROBE_STEP_COUNT_RANGE}
          value={slitCount}
          onChange={(count) => changeOptions({ slitCount: count })}
        />
      )}
    </>
  );
}
