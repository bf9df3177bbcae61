import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';

import { IconButton } from '../../ui/Button';
import { useAppNavigation } from '../navigation';

export function BackButton(): ReactElement {
  const navigation = useAppNavigation();
  return <IconButton label="Back" icon={ChevronLeft} onPress={() => navigation.goBack()} />;
}
