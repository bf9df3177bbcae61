import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button, IconButton } from '../../ui/Button';
import { SPACING } from '../../ui/theme';
import { NewDiscDialog } from './NewDiscDialog';

/** For a screen's header. */
export function NewDiscButton(): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  // Large text leaves no room for both the title and a label.
  const isIconOnly = useWindowDimensions().fontScale > 1.2;
  const HeaderButton = isIconOnly ? IconButton : Button;
  return (
    <>
      <HeaderButton
        label="New disc"
        icon={Plus}
        variant="primary"
        onPress={() => setIsConfirming(true)}
        style={[styles.button, !isIconOnly && styles.labeledButton]}
      />
      {isConfirming && <NewDiscDialog onClose={() => setIsConfirming(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginRight: SPACING.sm },
  labeledButton: { paddingHorizontal: SPACING.lg },
});
