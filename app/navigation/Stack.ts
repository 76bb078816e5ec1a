import { useNavigation } from "@react-navigation/native";
import {
  createNativeStackNavigator,
  type NativeStackNavigationProp,
} from "@react-navigation/native-stack";

import type { StackParams } from "./routeTypes";

export const Stack = createNativeStackNavigator<StackParams>();

/** For a part of a screen. A screen itself has the `navigation` prop. */
export function useStackNavigation(): NativeStackNavigationProp<StackParams> {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}
