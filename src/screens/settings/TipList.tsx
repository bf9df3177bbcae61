import type { LucideIcon } from 'lucide-react-native';
import Gauge from 'lucide-react-native/icons/gauge';
import Layers from 'lucide-react-native/icons/layers';
import Pointer from 'lucide-react-native/icons/pointer';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Tv from 'lucide-react-native/icons/tv';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../ui/AppText';
import { createThemedStyles, SPACING, useTheme } from '../../ui/theme';
import { GESTURE_TIPS } from '../gestureTips';

const TIPS: readonly { icon: LucideIcon; text: string }[] = [
  { icon: RotateCw, text: GESTURE_TIPS.turn },
  { icon: Pointer, text: GESTURE_TIPS.select },
  { icon: Gauge, text: GESTURE_TIPS.spin },
  { icon: Layers, text: GESTURE_TIPS.layer },
  {
    icon: Tv,
    text: 'To show the disc on a TV, start Screen Mirroring or Cast, or plug in a cable. Your tools stay here.',
  },
];

export function TipList(): ReactElement[] {
  const styles = useStyles();
  const { colors } = useTheme();
  return TIPS.map(({ icon: Icon, text }) => (
    <View key={text} style={styles.row}>
      <View style={styles.badge}>
        <Icon size={18} color={colors.accent} />
      </View>
      <AppText style={styles.text}>{text}</AppText>
    </View>
  ));
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  badge: { padding: 9, borderRadius: 12, backgroundColor: colors.accentTint },
  text: { flex: 1 },
}));
