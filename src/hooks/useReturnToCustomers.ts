import { StackActions, useNavigation } from '@react-navigation/native';

/** Returns a function that closes every stack screen and selects the Customers tab. */
export function useReturnToCustomers(): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Customers' }));
}
