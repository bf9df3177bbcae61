import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../ui/Button';
import { SPACING } from '../../ui/theme';
import { NewDiscDialog } from './NewDiscDialog';

/** For a screen's header. */
export function NewDiscButton(): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label="New disc"
        icon={Plus}
        variant="primary"
        onPress={() => setIsConfirming(true)}
        style={styles.button}
      />
      {isConfirming && <NewDiscDialog onClose={() => setIsConfirming(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: '45%', marginRight: SPACING.sm, paddingHorizontal: SPACING.lg },
});
