import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

export type TabParams = { Studio: undefined; Player: undefined; Settings: undefined };

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Discs: undefined;
  DeletedDiscs: undefined;
  Merge: undefined;
  Export: { source: 'disc' | 'recording' };
};

export const useAppNavigation = useNavigation<NativeStackNavigationProp<StackParams>>;
