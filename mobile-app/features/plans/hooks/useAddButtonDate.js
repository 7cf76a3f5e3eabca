import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** While the calling tab is focused, the tab bar's Add button opens the editor on `date`. */
export function useAddButtonDate(date) {
  const navigation = useNavigation();

  useEffect(() => {
    return navigation.addListener('addPress', (event) => {
      event.preventDefault();
      navigation.navigate('NewPlan', { date });
    });
  }, [navigation, date]);
}
