import { AccessibilityInfo } from 'react-native';

import type { Disc } from '../../model/records';
import { hasRepairs, type Workspace } from '../../storage/workspace';
import type { AppThunk } from '../createStore';
import { discOpened } from '../documentSlice';
import { recoveryChanged } from './sessionSlice';

/** With Reduce Motion on, a disc never starts turning by itself. */
export async function applyReduceMotion(disc: Disc): Promise<Disc> {
  const shouldStop = disc.isAutoOn && (await AccessibilityInfo.isReduceMotionEnabled());
  return shouldStop ? { ...disc, isAutoOn: false } : disc;
}

/** Replaces the open disc and its stored state in one step, so that no save can mix the two. */
export function activateDisc(disc: Disc, workspace: Workspace): AppThunk {
  return (dispatch, _getState, { persistence }) => {
    persistence.workspace = workspace;
    dispatch(discOpened(disc));
    if (hasRepairs(workspace)) dispatch(recoveryChanged({ kind: 'quarantinedRows' }));
  };
}
