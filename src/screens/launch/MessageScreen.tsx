import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { EmptyState, type EmptyStateProps } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';

/** A message that fills the window, and scrolls at large text sizes. */
export function MessageScreen(props: EmptyStateProps): ReactElement {
  return (
    <Screen>
      <ScrollView tabIndex={0} contentContainerStyle={{ flexGrow: 1 }}>
        <EmptyState {...props} />
      </ScrollView>
    </Screen>
  );
}
