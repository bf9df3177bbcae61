import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../ui/theme';
import { useWindowClass } from '../../ui/useWindowClass';
import { DiscStage } from '../canvas/DiscStage';
import { SaveFailureNotice } from '../launch/SaveFailureNotice';
import { StageControls } from './StageControls';
import { StudioDisc } from './StudioDisc';

/** The disc and its corner buttons. A failing save can last, so its notice takes space of its own. */
export function StudioStage(): ReactElement {
  const { isShort } = useWindowClass();
  return (
    <View style={styles.stage}>
      <SaveFailureNotice />
      <DiscStage margin={isShort ? SPACING.xs : SPACING.sm + 2}>
        {(size) => (
          <>
            <StudioDisc size={size} />
            <StageControls discSize={size} />
          </>
        )}
      </DiscStage>
    </View>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1 } });
