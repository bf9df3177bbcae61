import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';

import { getCornerHex } from '../../export/getCornerHex';
import {
  CENTER_HOLE_RADIUS_PT,
  getCutRadiusPt,
  getSlitAnglesDeg,
  SLIT_RECT_PT,
} from '../../export/vector/printLayout';
import { DISC_RADIUS_PT } from '../../model/records';
import { selectSlitCount } from '../../store/export/exportSelectors';
import { useAppSelector } from '../../store/hooks';
import { useTheme } from '../../ui/theme';
import { DiscCanvas } from '../canvas/DiscCanvas';

// Wider than in print, so that the cut line can be told from the disc at this size.
const CUT_LINE_GAP_PT = 7;
const CUT_LINE_WIDTH_PT = 2;
const PAPER_HEX = '#FFFFFF';

interface PrintPreviewProps {
  readonly size: number;
  readonly angleDeg: number;
}

/** The disc with the PDF's cut line, center hole and slits. */
export function PrintPreview({ size, angleDeg }: PrintPreviewProps): ReactElement {
  const { colors } = useTheme();
  const slitCount = useAppSelector(selectSlitCount);
  const ringHex = useAppSelector((state) => getCornerHex(state.document.disc.turntableColorIndex));
  const cutRadiusPt = getCutRadiusPt(slitCount);
  const extentPt = cutRadiusPt + CUT_LINE_GAP_PT + CUT_LINE_WIDTH_PT;
  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <DiscCanvas
        size={(size * DISC_RADIUS_PT) / extentPt}
        variant="playback"
        hasRim={false}
        getAngleDeg={() => angleDeg}
      />
      <Svg
        width={size}
        height={size}
        viewBox={`${-extentPt} ${-extentPt} ${2 * extentPt} ${2 * extentPt}`}
        style={StyleSheet.absoluteFill}
      >
        <Circle
          r={(cutRadiusPt + DISC_RADIUS_PT) / 2}
          fill="none"
          stroke={ringHex}
          strokeWidth={cutRadiusPt - DISC_RADIUS_PT}
        />
        <Circle
          r={cutRadiusPt + CUT_LINE_GAP_PT}
          fill="none"
          stroke={colors.textMuted}
          strokeWidth={CUT_LINE_WIDTH_PT}
          strokeDasharray="9 7"
        />
        <Circle r={CENTER_HOLE_RADIUS_PT} fill={PAPER_HEX} stroke={colors.textMuted} />
        {getSlitAnglesDeg(slitCount).map((slitAngleDeg) => (
          <Rect
            key={slitAngleDeg}
            {...SLIT_RECT_PT}
            fill={PAPER_HEX}
            stroke={colors.textMuted}
            transform={`rotate(${slitAngleDeg})`}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignItems: 'center', justifyContent: 'center' } });
