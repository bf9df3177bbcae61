import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../ui/theme';
import { useWindowClass } from '../../ui/useWindowClass';
import { DiscStage } from '../disc/DiscStage';
import { SaveFailureNotice } from '../launch/SaveFailureNotice';
import { DisplayBadge } from './DisplayBadge';
import { HintBanner } from './HintBanner';
import { StageControls } from './StageControls';
import { StudioDisc } from './StudioDisc';

/** The disc and what floats around it. Nothing here changes the disc's size or position. */
export function StudioStage(): ReactElement {
  const { isTablet, isShort } = useWindowClass();
  return (
    <View style={styles.stage}>
      <DiscStage margin={isShort ? SPACING.xs : SPACING.sm + 2}>
        {(size) => (
          <View>
            <StudioDisc size={size} />
            <StageControls />
          </View>
        )}
      </DiscStage>
      <View style={styles.notices}>
        <SaveFailureNotice />
        {!isTablet && (
          <View style={styles.badge}>
            <DisplayBadge />
          </View>
        )}
        <HintBanner />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  notices: {
    position: 'absolute',
    top: 0,
    left: SPACING.sm,
    right: SPACING.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  badge: { alignSelf: 'flex-start', pointerEvents: 'none' },
});
