import Brush from 'lucide-react-native/icons/brush';
import Disc3 from 'lucide-react-native/icons/disc-3';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { isDiscEmpty } from '../../model/disc';
import { useAppSelector } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useAppNavigation } from '../navigation';

export function NothingToPlay(): ReactElement {
  const navigation = useAppNavigation();
  const isEmpty = useAppSelector((state) => isDiscEmpty(state.document.disc));
  const message = isEmpty
    ? 'Paint something in the Studio, then watch it spin here to music.'
    : 'Every layer with paint is hidden. Show one in the Studio to watch it spin.';
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={{ flexGrow: 1 }}>
      <EmptyState icon={Disc3} title="Nothing to play yet" message={message}>
        <Button
          label="Go to Studio"
          variant="primary"
          icon={Brush}
          onPress={() => navigation.navigate('Tabs', { screen: 'Studio' })}
        />
      </EmptyState>
    </ScrollView>
  );
}
