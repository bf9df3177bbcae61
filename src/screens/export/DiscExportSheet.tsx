import { useState, type ReactElement } from 'react';

import { isAnimatedFormat, isPrintFormat } from '../../store/export/exportOptions';
import { createDiscRequest } from '../../store/export/exportRequests';
import { selectAnimationPlan } from '../../store/export/exportSelectors';
import { useAppContext, useAppDispatch, useAppSelector } from '../../store/hooks';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Sheet } from '../../ui/Sheet';
import { AnimationOptions } from './AnimationOptions';
import { ExportFooter } from './ExportFooter';
import { ExportPreview } from './ExportPreview';
import { selectDiscSummary } from './exportText';
import { PrintOptions } from './PrintOptions';
import { useExportJob } from './useExportJob';
import { useExportOptions } from './useExportOptions';

const FORMAT_OPTIONS = [
  { value: 'mp4', label: 'MP4' },
  { value: 'gif', label: 'GIF' },
  { value: 'png', label: 'PNG' },
  { value: 'pdf', label: 'Print' },
] as const;

export function DiscExportSheet({ onClose }: { readonly onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const { studio } = useAppContext();
  const { options, changeOptions, isDisabled } = useExportOptions();
  const { startJob, cancelJob } = useExportJob();
  const summary = useAppSelector(selectDiscSummary);
  const plan = useAppSelector(selectAnimationPlan);
  // Auto keeps turning the disc behind the sheet, and the file has to match the preview.
  const [stillAngleDeg] = useState(() => studio.turntable.getAngleDeg());
  const { format } = options;
  return (
    <Sheet
      title="Export"
      onClose={onClose}
      preview={
        <ExportPreview
          stillAngleDeg={stillAngleDeg}
          motion={plan?.motion}
          hasCutMarks={format === 'pdf'}
        />
      }
      footer={
        <ExportFooter
          format={format}
          summary={summary}
          onStart={() => startJob(dispatch(createDiscRequest(stillAngleDeg)))}
          onCancel={cancelJob}
        />
      }
    >
      <SegmentedControl
        label="Format"
        options={FORMAT_OPTIONS}
        value={isPrintFormat(format) ? 'pdf' : format}
        onChange={(nextFormat) => changeOptions({ format: nextFormat })}
        isDisabled={isDisabled}
      />
      {isAnimatedFormat(format) && <AnimationOptions format={format} />}
      {isPrintFormat(format) && <PrintOptions />}
    </Sheet>
  );
}
