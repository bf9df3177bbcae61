import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { VIDEO_SIZES_PX } from '../../store/export/exportOptions';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { useExportOptions } from './useExportOptions';

const SIZE_OPTIONS = VIDEO_SIZES_PX.map((value) => ({ value, label: String(value) }));

export function VideoSizeControl({
  style,
}: {
  readonly style?: StyleProp<ViewStyle>;
}): ReactElement {
  const { options, changeOptions, isDisabled } = useExportOptions();
  return (
    <SegmentedControl
      label="Video size"
      options={SIZE_OPTIONS}
      value={options.videoSizePx}
      onChange={(videoSizePx) => changeOptions({ videoSizePx })}
      isDisabled={isDisabled}
      style={style}
    />
  );
}
